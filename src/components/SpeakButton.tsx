import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from './Button';
import { IconButton, type IconButtonProps } from './IconButton';
import { SpeakerHighIcon, SpeakerSlashIcon, StopIcon } from './icons';

const PLAYBACK_ICONS = {
  ready: SpeakerHighIcon,
  playing: StopIcon,
  noVoice: SpeakerSlashIcon,
};

export interface Playback {
  status: keyof typeof PLAYBACK_ICONS;
  /** Starts or stops the speech; without a voice it says so. */
  toggle(): void;
}

interface SpeakButtonProps {
  playback: Playback;
  size?: 'regular' | 'large';
  style?: StyleProp<ViewStyle>;
}

export function SpeakButton({
  playback: { status, toggle },
  ...buttonProps
}: SpeakButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      {...buttonProps}
      label={status === 'playing' ? t('actions.stop') : t('actions.speak')}
      icon={PLAYBACK_ICONS[status]}
      variant={status === 'noVoice' ? 'secondary' : 'primary'}
      onPress={toggle}
    />
  );
}

type SpeakIconButtonProps = Pick<
  IconButtonProps,
  'label' | 'variant' | 'color' | 'isDisabled'
> & { playback: Playback };

export function SpeakIconButton({
  playback: { status, toggle },
  label,
  ...buttonProps
}: SpeakIconButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      {...buttonProps}
      label={status === 'playing' ? t('actions.stop') : label}
      icon={PLAYBACK_ICONS[status]}
      isFilled={status === 'playing' || buttonProps.variant === 'primary'}
      onPress={toggle}
    />
  );
}
