import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockCounterClockwiseIcon, StarIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { openTab } from '@/navigation/actions';

export function EmptyHistory({
  isStarredOnly,
}: {
  isStarredOnly: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  if (!useSetting('historyEnabled')) {
    const onPress = (): void => updateSettings({ historyEnabled: true });
    return (
      <NoticeView
        icon={ClockCounterClockwiseIcon}
        title={t('history.offTitle')}
        message={t('history.offMessage')}
        actions={[{ label: t('history.turnOn'), onPress }]}
      />
    );
  }
  const state = isStarredOnly ? 'noStarred' : 'empty';
  const onPress = (): void => openTab(isStarredOnly ? '/phrasebook' : '/');
  return (
    <NoticeView
      icon={isStarredOnly ? StarIcon : ClockCounterClockwiseIcon}
      title={t(`history.${state}Title`)}
      message={t(`history.${state}Message`)}
      actions={[{ label: t(`history.${state}Action`), onPress }]}
    />
  );
}
