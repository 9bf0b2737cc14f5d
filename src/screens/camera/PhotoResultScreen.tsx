import { MAX_TEXT_LENGTH } from '@tolka/contract';
import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { CameraIcon } from '@/components/icons';
import type { Photo } from '@/device/photos';
import { useWrittenLanguages } from '@/hooks/useLanguageSelection';
import { useTextTranslation } from '@/hooks/useTextTranslation';
import { goBack } from '@/navigation/actions';
import { truncateText } from '@/text/truncateText';
import { EditableTranslation } from '../shared/EditableTranslation';
import { LanguageToolbar } from '../shared/LanguageToolbar';
import { ScrollContent } from '../shared/layout';
import { Screen } from '../shared/Screen';
import { TruncationBanner } from '../shared/TruncationBanner';
import { usePhotoSession } from './CameraLayout';
import { RecognitionStatus } from './RecognitionStatus';
import { TranslatedPhoto } from './TranslatedPhoto';
import { usePhotoRecognition } from './usePhotoRecognition';

function PhotoResult({ photo }: { photo: Photo }): ReactElement {
  const selection = useWrittenLanguages();
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const query = usePhotoRecognition(photo.uri, selection.pair.source);
  const [editedText, setEditedText] = useState<string>();
  const recognizedText = query.data?.text ?? '';
  const text = editedText ?? truncateText(recognizedText, MAX_TEXT_LENGTH);
  const textTranslation = useTextTranslation({
    text,
    pair: selection.pair,
    mode: 'camera',
    shouldSave: true,
  });

  return (
    <>
      <LanguageToolbar selection={selection} canSwap={!text} />
      <ScrollContent>
        {/* The photo gives way, so that the editor stays above the keyboard. */}
        {!isKeyboardOpen && (
          <TranslatedPhoto
            photo={photo}
            recognition={query.data}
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
          <RecognitionStatus query={query} selection={selection} />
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
