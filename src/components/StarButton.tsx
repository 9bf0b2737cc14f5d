import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonVariant } from './Button';
import { IconButton } from './IconButton';
import { StarIcon } from './icons';

interface StarButtonProps {
  isStarred: boolean;
  variant?: ButtonVariant;
  onPress(): void;
}

export function StarButton({
  isStarred,
  variant,
  onPress,
}: StarButtonProps): ReactElement {
  const { t } = useTranslation();
  const unstarredColor = variant ? 'text' : 'textSecondary';
  return (
    <IconButton
      label={isStarred ? t('actions.unstar') : t('actions.star')}
      icon={StarIcon}
      variant={variant}
      color={isStarred ? 'starred' : unstarredColor}
      isFilled={isStarred}
      onPress={onPress}
    />
  );
}
