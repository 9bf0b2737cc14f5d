import { AUTO_DETECT } from '@tolka/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, CardHeader } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PencilSimpleIcon } from '@/components/icons';
import { SpeakIconButton } from '@/components/SpeakButton';
import { Touchable } from '@/components/Touchable';
import { UserText } from '@/components/UserText';
import { UserTextInput } from '@/components/UserTextInput';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useLengthLimit } from '@/hooks/useLengthLimit';
import { usePlayback } from '@/hooks/usePlayback';
import { useLanguageName } from '@/i18n/useLanguageName';
import { spacing } from '@/theme';

const COLLAPSED_LINE_COUNT = 3;
const MAX_EDITOR_HEIGHT = 160;

interface SourceLanguage {
  sourceLang: string;
  detectedLang: string | null;
}

/** Names the language of a source text: "French", or "French (detected)". */
export function useSourceLabel({
  sourceLang,
  detectedLang,
}: SourceLanguage): string {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  if (sourceLang !== AUTO_DETECT) return getLanguageName(sourceLang);
  return detectedLang
    ? t('languages.detected', { language: getLanguageName(detectedLang) })
    : t('languages.detectLanguage');
}

interface SourceEditorProps {
  initialText: string;
  language: string;
  onSubmit(text: string): void;
  onCancel(): void;
}

function SourceEditor({
  initialText,
  language,
  onSubmit,
  onCancel,
}: SourceEditorProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const limitLength = useLengthLimit();
  const [text, setText] = useState(initialText);
  return (
    <>
      <UserTextInput
        autoFocus
        label={t('home.inputLabel')}
        value={text}
        language={language}
        size="medium"
        style={styles.editor}
        onChangeText={changedText => setText(limitLength(changedText))}
      />
      <View style={styles.editorActions}>
        <Button
          label={t('actions.cancel')}
          variant="plain"
          onPress={onCancel}
        />
        <Button
          label={t('actions.translate')}
          isDisabled={!isOnline || text.trim() === ''}
          onPress={() => onSubmit(text)}
        />
      </View>
    </>
  );
}

interface SourceCardProps extends SourceLanguage {
  text: string;
  /** Makes the text editable, and shortens it until it is edited. */
  onEdit?(text: string): void;
}

/** The text that was heard, read or shared. */
export function SourceCard({
  text,
  onEdit,
  ...sourceLanguage
}: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const language = sourceLanguage.detectedLang ?? sourceLanguage.sourceLang;
  const playback = usePlayback({ text, language });
  const label = useSourceLabel(sourceLanguage);

  if (isEditing) {
    return (
      <Card>
        <CardHeader label={label} />
        <SourceEditor
          initialText={text}
          language={language}
          onCancel={() => setIsEditing(false)}
          onSubmit={editedText => {
            setIsEditing(false);
            onEdit?.(editedText);
          }}
        />
      </Card>
    );
  }
  const textProps = { text, language, size: 'medium' } as const;
  return (
    <Card>
      <CardHeader label={label}>
        {language !== AUTO_DETECT && (
          <SpeakIconButton
            label={t('actions.speakOriginal')}
            playback={playback}
          />
        )}
        {onEdit && (
          <IconButton
            label={t('actions.edit')}
            icon={PencilSimpleIcon}
            onPress={() => setIsEditing(true)}
          />
        )}
      </CardHeader>
      {onEdit ? (
        <Touchable onPress={() => setIsEditing(true)}>
          <UserText {...textProps} numberOfLines={COLLAPSED_LINE_COUNT} />
        </Touchable>
      ) : (
        <UserText {...textProps} selectable />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  editor: { minHeight: 52, maxHeight: MAX_EDITOR_HEIGHT },
  editorActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginBottom: -spacing.sm,
    marginEnd: -spacing.sm,
  },
});
