import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MagnifyingGlassIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';

export function NoSearchResults({
  onClear,
}: {
  onClear(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <NoticeView
      icon={MagnifyingGlassIcon}
      title={t('search.noMatchTitle')}
      message={t('search.noMatchMessage')}
      actions={[{ label: t('search.clear'), onPress: onClear }]}
    />
  );
}
