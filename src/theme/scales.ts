export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = {
  iconTile: 12,
  banner: 16,
  list: 20,
  card: 24,
  sheet: 28,
  full: 999,
};

export const MIN_TARGET_SIZE = 48;

/** Reanimated skips animations when the system asks for reduced motion. */
export const durationsMs = { press: 80, transition: 180 };

/** For content that does not mirror with the interface: photos, English text. */
export const LEFT_TO_RIGHT = { direction: 'ltr' } as const;
