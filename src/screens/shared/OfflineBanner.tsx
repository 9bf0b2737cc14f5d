import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { WifiSlashIcon } from '@/components/icons';
import { useIsOnline } from '@/hooks/useAppStatus';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner icon={WifiSlashIcon} message={t('errors.offline')} />;
}
