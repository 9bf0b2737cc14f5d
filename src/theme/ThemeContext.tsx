import type { TextDirection } from '@tolka/contract';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  type Colors,
  DARK_COLORS,
  DARK_RESULT_COLORS,
  LIGHT_COLORS,
  LIGHT_RESULT_COLORS,
} from './colors';

export type ColorScheme = 'light' | 'dark' | 'result';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The interface language, which selects typefaces and line heights. */
  language: string;
  direction: TextDirection;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: LIGHT_COLORS,
  language: 'en',
  direction: 'ltr',
});

function getColors(scheme: ColorScheme, parentScheme: ColorScheme): Colors {
  if (scheme === 'light') return LIGHT_COLORS;
  if (scheme === 'dark') return DARK_COLORS;
  return parentScheme === 'light' ? LIGHT_RESULT_COLORS : DARK_RESULT_COLORS;
}

type ThemeScopeProps = Partial<Omit<Theme, 'colors'>> & { children: ReactNode };

/** Overrides parts of the theme for a subtree. */
export function ThemeScope({
  scheme,
  language,
  direction,
  children,
}: ThemeScopeProps): ReactElement {
  const parent = useTheme();
  const theme = useMemo(
    () => ({
      scheme: scheme ?? parent.scheme,
      colors: scheme ? getColors(scheme, parent.scheme) : parent.colors,
      language: language ?? parent.language,
      direction: direction ?? parent.direction,
    }),
    [scheme, language, direction, parent],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that are built once for each colour scheme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles =
      stylesByColors.get(colors) ?? StyleSheet.create(createStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
