import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { GearIcon } from '@/components/icons';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('settings.title')}
      icon={GearIcon}
      onPress={() => router.navigate('/settings')}
    />
  );
}
