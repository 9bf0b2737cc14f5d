import type { OcrResponse } from '@tolka/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EyeIcon, TranslateIcon } from '@/components/icons';
import { UserText } from '@/components/UserText';
import type { Photo } from '@/device/photos';
import type { Translation } from '@/storage/historyEntry';
import {
  defineStyles,
  LEFT_TO_RIGHT,
  MIN_TARGET_SIZE,
  spacing,
  ThemeScope,
} from '@/theme';
import { fitInside } from './cropGeometry';
import {
  LABEL_LINE_HEIGHT,
  LABEL_PADDING,
  layOutLabels,
  type PhotoLabel,
} from './layOutLabels';

const MAX_HEIGHT_FRACTION = 0.44;
/** A photo that is low enough has the switch below it instead of over it. */
const SWITCH_ROW_HEIGHT = MIN_TARGET_SIZE + 2 * spacing.sm;

function Label({
  label: { text, angleRadians, fontSize, ...box },
  language,
}: {
  label: PhotoLabel;
  language: string;
}): ReactElement {
  const labelStyles = useLabelStyles();
  const transform = [{ rotate: `${angleRadians}rad` }];
  return (
    <View style={[labelStyles.label, box, { transform }]}>
      <UserText
        text={text}
        language={language}
        isBold
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * LABEL_LINE_HEIGHT }}
      />
    </View>
  );
}

interface TranslatedPhotoProps {
  photo: Photo;
  recognition?: OcrResponse;
  translation?: Translation | null;
}

/** The photo, with each translated line drawn over its original. */
export function TranslatedPhoto({
  photo,
  recognition,
  translation,
}: TranslatedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const maxHeight = window.height * MAX_HEIGHT_FRACTION;
  const size = fitInside(photo, {
    width: window.width - 2 * spacing.lg,
    height: maxHeight,
  });
  const labels =
    recognition &&
    translation &&
    layOutLabels(
      recognition.blocks,
      translation.resultText,
      size.width / recognition.width,
    );

  const height = labels
    ? Math.min(size.height + SWITCH_ROW_HEIGHT, maxHeight)
    : size.height;

  return (
    <Card style={[styles.card, { height }]}>
      <Image
        aria-hidden
        source={{ uri: photo.uri }}
        blurRadius={24}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View
        accessible
        role="img"
        aria-label={t('camera.photo')}
        style={[styles.photo, LEFT_TO_RIGHT]}
      >
        <Image source={{ uri: photo.uri }} style={size} />
        {labels && !isOriginalShown && (
          <ThemeScope scheme="light">
            {labels.map((label, index) => (
              <Label
                key={index}
                label={label}
                language={translation.targetLang}
              />
            ))}
          </ThemeScope>
        )}
      </View>
      {labels && (
        <Button
          label={
            isOriginalShown
              ? t('camera.showTranslation')
              : t('camera.showOriginal')
          }
          icon={isOriginalShown ? TranslateIcon : EyeIcon}
          style={styles.overlaySwitch}
          size="small"
          onPress={() => setIsOriginalShown(!isOriginalShown)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  backdrop: { transform: [{ scale: 1.3 }] },
  overlaySwitch: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
  photo: { alignSelf: 'center', overflow: 'hidden' },
});

const useLabelStyles = defineStyles(colors => ({
  label: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: LABEL_PADDING,
    borderRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
