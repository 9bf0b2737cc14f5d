import type { UseQueryResult } from '@tanstack/react-query';
import type { OcrResponse } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardHeader } from '@/components/Card';
import { GlobeIcon, MagnifyingGlassIcon } from '@/components/icons';
import { NoticeCard } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { useIsOnline } from '@/hooks/useAppStatus';
import type { LanguageSelection } from '@/hooks/useLanguageSelection';
import { useRetryToast } from '@/hooks/useRetryToast';
import { useTranslationNotices } from '@/hooks/useTranslationNotices';
import { useLanguageName } from '@/i18n/useLanguageName';
import { goBack } from '@/navigation/actions';
import { getFailureReason } from '@/services/ApiError';

interface RecognitionStatusProps {
  query: UseQueryResult<OcrResponse>;
  selection: LanguageSelection;
}

/** Why a photo has no text to translate, or none yet. */
export function RecognitionStatus({
  query: { data: recognition, error, refetch },
  selection,
}: RecognitionStatusProps): ReactElement {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const isOnline = useIsOnline();
  const notices = useTranslationNotices(selection);
  useRetryToast(error, refetch);

  if (recognition) {
    return (
      <NoticeCard
        icon={MagnifyingGlassIcon}
        title={t('camera.noTextTitle')}
        message={t('camera.noTextMessage')}
        actions={[{ label: t('camera.cropAgain'), onPress: goBack }]}
      />
    );
  }
  if (!isOnline) return <NoticeCard {...notices.offline} />;
  if (getFailureReason(error) === 'unsupported_language') {
    const language = getLanguageName(selection.pair.source);
    return (
      <NoticeCard
        icon={GlobeIcon}
        title={t('camera.unsupportedTitle', { language })}
        message={t('errors.unsupportedMessage')}
        actions={[
          { label: t('languages.choose'), onPress: selection.chooseSource },
        ]}
      />
    );
  }
  if (error) return <NoticeCard {...notices.describeFailure(error, refetch)} />;
  return (
    <Card>
      <CardHeader label={t('camera.reading')} />
      <Skeleton
        label={t('camera.reading')}
        lineWidths={['85%', '70%', '50%']}
      />
    </Card>
  );
}
