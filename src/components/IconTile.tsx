import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '@/theme';
import type { Icon } from './icons';

const TILE_SIZES = {
  small: { side: 40, iconSize: 20, borderRadius: radii.iconTile },
  medium: { side: 56, iconSize: 28, borderRadius: radii.banner },
  large: { side: 96, iconSize: 44, borderRadius: 32 },
};

interface IconTileProps {
  icon: Icon;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({
  icon: TileIcon,
  size = 'small',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { side, iconSize, borderRadius } = TILE_SIZES[size];
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius },
        { backgroundColor: colors.accentContainer },
      ]}
    >
      <TileIcon
        size={iconSize}
        color={colors.accent}
        weight={size === 'large' ? 'duotone' : 'regular'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
