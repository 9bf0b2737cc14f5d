import { useQuery } from '@tanstack/react-query';
import { MAX_TEXT_LENGTH, type OcrResponse } from '@tolka/contract';
import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { Card, CardHeader } from '@/components/Card';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { CameraIcon, GlobeIcon, MagnifyingGlassIcon } from '@/components/icons';
import { NoticeCard } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import type { Photo } from '@/device/photos';
import { useIsOnline } from '@/hooks/useAppStatus';
import {
  useRetryToast,
  useTranslationNotices,
} from '@/hooks/useFailureFeedback';
import { useWrittenLanguages } from '@/hooks/useLanguageSelection';
import { useTextTranslation } from '@/hooks/useTextTranslation';
import { useLanguageName } from '@/i18n/useLanguageName';
import { goBack } from '@/navigation/actions';
import { getFailureReason } from '@/services/ApiError';
import { useAppRuntime } from '@/services/AppRuntime';
import { truncateText } from '@/text/truncateText';
import { EditableTranslation } from '../shared/EditableTranslation';
import { LanguageToolbar } from '../shared/LanguageToolbar';
import { Screen, ScrollContent } from '../shared/Screen';
import { TruncationBanner } from '../shared/TruncationBanner';
import { usePhotoSession } from './CameraLayout';
import { TranslatedPhoto } from './TranslatedPhoto';

function PhotoResult({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const { api, device } = useAppRuntime();
  const getLanguageName = useLanguageName();
  const isOnline = useIsOnline();
  const selection = useWrittenLanguages();
  const notices = useTranslationNotices(selection);
  const { source } = selection.pair;
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const [editedText, setEditedText] = useState<string>();

  const {
    data: recognition,
    error,
    refetch,
  } = useQuery<OcrResponse>({
    queryKey: ['ocr', photo.uri, source],
    queryFn: async ({ signal }) =>
      api.recognizeText(
        await device.files.readBytes(photo.uri),
        source,
        signal,
      ),
    enabled: isOnline,
  });
  useRetryToast(error, refetch);

  const recognizedText = recognition?.text ?? '';
  const text = editedText ?? truncateText(recognizedText, MAX_TEXT_LENGTH);
  const textTranslation = useTextTranslation({
    text,
    pair: selection.pair,
    mode: 'camera',
    shouldSave: true,
  });

  function renderStatus(): ReactElement {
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
      const language = getLanguageName(source);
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
    if (error)
      return <NoticeCard {...notices.describeFailure(error, refetch)} />;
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

  return (
    <>
      <LanguageToolbar selection={selection} />
      <ScrollContent>
        {/* The photo gives way, so that the editor stays above the keyboard. */}
        {!isKeyboardOpen && (
          <TranslatedPhoto
            photo={photo}
            recognition={recognition}
            translation={textTranslation.translation}
          />
        )}
        <TruncationBanner originalText={recognizedText} />
        {text ? (
          <EditableTranslation
            text={text}
            textTranslation={textTranslation}
            selection={selection}
            onEdit={setEditedText}
          />
        ) : (
          renderStatus()
        )}
      </ScrollContent>
    </>
  );
}

export function PhotoResultScreen(): ReactElement {
  const { t } = useTranslation();
  const photo = useStore(usePhotoSession().store, state => state.croppedPhoto);
  if (!photo) return <Redirect href="/camera" />;
  return (
    <Screen>
      <StackHeader title={t('modes.camera')} onLeave={goBack}>
        <IconButton
          label={t('camera.newPhoto')}
          icon={CameraIcon}
          onPress={() => router.dismissTo('/camera')}
        />
      </StackHeader>
      <PhotoResult photo={photo} />
    </Screen>
  );
}
