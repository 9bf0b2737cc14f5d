import { findLanguage } from '@tolka/contract';
import type { TextStyle } from 'react-native';
import type { FontFamily } from './fonts';

interface TextSize {
  fontSize: number;
  lineHeight: number;
}

interface TextVariantStyle extends TextSize {
  fontFamily: FontFamily;
  fontWeight: '400' | '600' | '700';
}

const HEADING_BOLD = {
  fontFamily: 'PlusJakartaSans_700Bold',
  fontWeight: '700',
} as const;
const HEADING = {
  fontFamily: 'PlusJakartaSans_600SemiBold',
  fontWeight: '600',
} as const;
const BODY = {
  fontFamily: 'AtkinsonHyperlegibleNext_400Regular',
  fontWeight: '400',
} as const;
const BODY_STRONG = {
  fontFamily: 'AtkinsonHyperlegibleNext_600SemiBold',
  fontWeight: '600',
} as const;

const INTERFACE_VARIANTS = {
  display: { ...HEADING_BOLD, fontSize: 28, lineHeight: 36 },
  headline: { ...HEADING, fontSize: 22, lineHeight: 28 },
  title: { ...HEADING, fontSize: 18, lineHeight: 24 },
  button: { ...HEADING, fontSize: 16, lineHeight: 22 },
  buttonSmall: { ...HEADING, fontSize: 14, lineHeight: 20 },
  tab: { ...HEADING, fontSize: 12, lineHeight: 16 },
  body: { ...BODY, fontSize: 16, lineHeight: 22 },
  bodyStrong: { ...BODY_STRONG, fontSize: 16, lineHeight: 22 },
  label: { ...BODY_STRONG, fontSize: 14, lineHeight: 20 },
  caption: { ...BODY, fontSize: 14, lineHeight: 20 },
  footnote: { ...BODY, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof INTERFACE_VARIANTS;

export const USER_TEXT_SIZES = {
  poster: { fontSize: 48, lineHeight: 58 },
  huge: { fontSize: 34, lineHeight: 44 },
  extraLarge: { fontSize: 28, lineHeight: 36 },
  large: { fontSize: 22, lineHeight: 30 },
  medium: { fontSize: 18, lineHeight: 26 },
  regular: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextSize>;

export type UserTextSize = keyof typeof USER_TEXT_SIZES;

/** Scripts whose stacked marks are clipped at Latin line heights. */
const TALL_SCRIPT_PATTERN =
  /^(Arab|Beng|Deva|Gujr|Guru|Khmr|Knda|Laoo|Mlym|Mymr|Orya|Sinh|Taml|Telu|Thai|Tibt)$/;
const TALL_LINE_RATIO = 1.55;

function adaptLineHeight(size: TextSize, language: string): TextSize {
  const { fontSize, lineHeight } = size;
  const isTall = TALL_SCRIPT_PATTERN.test(findLanguage(language)?.script ?? '');
  return {
    fontSize,
    lineHeight: isTall ? Math.round(fontSize * TALL_LINE_RATIO) : lineHeight,
  };
}

/** The typefaces have Latin letters only, and Atkinson lacks Vietnamese. */
function isCoveredByTypefaces(language: string): boolean {
  return findLanguage(language)?.script === 'Latn' && language !== 'vi';
}

export function getInterfaceTextStyle(
  variant: TextVariant,
  language: string,
): TextStyle {
  const { fontFamily, fontWeight, ...size } = INTERFACE_VARIANTS[variant];
  return {
    ...adaptLineHeight(size, language),
    // Android replaces a loaded family with the system font if given a weight.
    ...(isCoveredByTypefaces(language) ? { fontFamily } : { fontWeight }),
  };
}

/** Users' text is set in the system font, which covers every script. */
export function getUserTextStyle(
  size: UserTextSize,
  language: string,
): TextStyle {
  return adaptLineHeight(USER_TEXT_SIZES[size], language);
}

/** Steps the size of a translation down as it gets longer. */
export function getResultTextSize(text: string): UserTextSize {
  if (text.length <= 60 && !text.includes('\n')) return 'extraLarge';
  return text.length <= 120 && !text.includes('\n') ? 'large' : 'medium';
}
