import { palette } from './palette';

export interface Colors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  /** Also fills primary buttons, banners and toasts. */
  text: string;
  textSecondary: string;
  /** Text on a fill of `text`, `accent` or `danger`. */
  textInverse: string;
  accent: string;
  /** The accent on a fill of `text`. */
  accentInverse: string;
  accentContainer: string;
  resultBackground: string;
  /** Also marks a running recording. */
  danger: string;
  starred: string;
  scrim: string;
}

export const LIGHT_COLORS: Colors = {
  background: palette.neutral50,
  surface: palette.white,
  surfaceMuted: palette.neutral150,
  border: palette.neutral200,
  text: palette.neutral850,
  textSecondary: palette.neutral600,
  textInverse: palette.white,
  accent: palette.blue600,
  accentInverse: palette.blue300,
  accentContainer: palette.blue50,
  resultBackground: palette.blue600,
  danger: palette.red600,
  starred: palette.amber600,
  scrim: palette.blackTranslucent,
};

export const DARK_COLORS: Colors = {
  background: palette.neutral950,
  surface: palette.neutral900,
  surfaceMuted: palette.neutral800,
  border: palette.neutral750,
  text: palette.neutral100,
  textSecondary: palette.neutral400,
  textInverse: palette.neutral950,
  accent: palette.blue300,
  accentInverse: palette.blue600,
  accentContainer: palette.blue900,
  resultBackground: palette.blue700,
  danger: palette.red300,
  starred: palette.amber300,
  scrim: palette.blackTranslucent,
};

function createResultColors(resultBackground: string): Colors {
  return {
    ...DARK_COLORS,
    background: resultBackground,
    surface: resultBackground,
    surfaceMuted: palette.whiteTranslucent,
    border: palette.whiteTranslucent,
    text: palette.white,
    textSecondary: palette.blue100,
    textInverse: resultBackground,
    accent: palette.white,
    resultBackground,
  };
}

/** The roles on the blue block that holds a translation. */
export const LIGHT_RESULT_COLORS = createResultColors(palette.blue600);
export const DARK_RESULT_COLORS = createResultColors(palette.blue700);
