import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { FlashlightIcon, ImageIcon } from '@/components/icons';
import { Touchable } from '@/components/Touchable';
import { defineStyles, radii, spacing } from '@/theme';

const SIDE_BUTTON_SIZE = 56;

interface ShutterControlsProps {
  canCapture: boolean;
  canPick: boolean;
  isTorchOn: boolean;
  onCapture(): void;
  onPick(): void;
  onToggleTorch(): void;
}

export function ShutterControls(props: ShutterControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <IconButton
        label={t('camera.gallery')}
        icon={ImageIcon}
        variant="secondary"
        size={SIDE_BUTTON_SIZE}
        isDisabled={!props.canPick}
        onPress={props.onPick}
      />
      <Touchable
        aria-label={t('camera.capture')}
        isDisabled={!props.canCapture}
        style={styles.shutterRing}
        onPress={props.onCapture}
      >
        <View style={styles.shutter} />
      </Touchable>
      <IconButton
        role="switch"
        aria-checked={props.isTorchOn}
        label={t('camera.torch')}
        icon={FlashlightIcon}
        variant={props.isTorchOn ? 'primary' : 'secondary'}
        size={SIDE_BUTTON_SIZE}
        isFilled={props.isTorchOn}
        onPress={props.onToggleTorch}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: spacing.sm,
  },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.full,
    borderColor: colors.text,
  },
  shutter: {
    width: 66,
    height: 66,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));
