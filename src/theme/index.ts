export type { Colors } from './colors';
export * from './scales';
export * from './ThemeContext';
export * from './typography';
export * from './useIsCompactScreen';
