import { AUTO_DETECT, MAX_TEXT_LENGTH } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, CardHeader } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ClipboardIcon, XIcon } from '@/components/icons';
import { SpeakIconButton } from '@/components/SpeakButton';
import { UserTextInput } from '@/components/UserTextInput';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useFeedback } from '@/hooks/useFeedback';
import { usePlayback } from '@/hooks/usePlayback';
import { useAppRuntime } from '@/services/AppRuntime';
import { spacing, useIsCompactScreen } from '@/theme';
import { useSourceLabel } from '../shared/SourceCard';
import type { HomeTranslation } from './useHomeTranslation';

const LONG_TEXT_LENGTH = 120;

function PasteButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const props = {
    label: t('actions.paste'),
    icon: ClipboardIcon,
    variant: 'secondary',
    onPress,
  } as const;
  return useIsCompactScreen() ? (
    <IconButton {...props} />
  ) : (
    <Button {...props} size="small" />
  );
}

interface InputCardProps {
  home: HomeTranslation;
  sourceLang: string;
  minInputHeight: number;
  maxInputHeight: number;
}

export function InputCard({
  home,
  sourceLang,
  minInputHeight,
  maxInputHeight,
}: InputCardProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAppRuntime().device;
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const { text } = home;
  const { detectedLang } = home.textTranslation;
  const language = detectedLang ?? sourceLang;
  const label = useSourceLabel({ sourceLang, detectedLang });
  const playback = usePlayback({ text, language });
  const isBlank = text.trim() === '';

  async function pasteText(): Promise<void> {
    const clipboardText = await system.readClipboard().catch(() => '');
    if (clipboardText.trim()) home.submitText(clipboardText);
    else showToast(t('toasts.clipboardEmpty'));
  }

  return (
    <Card style={styles.card}>
      <CardHeader label={label}>
        {text !== '' && (
          <IconButton
            label={t('actions.clearText')}
            icon={XIcon}
            color="textSecondary"
            onPress={home.clearText}
          />
        )}
      </CardHeader>
      <UserTextInput
        label={t('home.inputLabel')}
        placeholder={t('home.placeholder')}
        value={text}
        language={language}
        size={text.length > LONG_TEXT_LENGTH ? 'medium' : 'large'}
        style={{ minHeight: minInputHeight, maxHeight: maxInputHeight }}
        onChangeText={home.editText}
        onBlur={home.leaveField}
      />
      <View style={styles.footer}>
        {isBlank ? (
          <PasteButton onPress={pasteText} />
        ) : (
          <SpeakIconButton
            label={t('actions.speakOriginal')}
            variant="secondary"
            playback={playback}
            isDisabled={language === AUTO_DETECT}
          />
        )}
        <View style={styles.submitGroup}>
          <AppText variant="tab" color="textSecondary">
            {t('home.counter', { length: text.length, limit: MAX_TEXT_LENGTH })}
          </AppText>
          <Button
            label={t('actions.translate')}
            isDisabled={isBlank || !isOnline}
            onPress={() => {
              home.submitText(text);
              Keyboard.dismiss();
            }}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  submitGroup: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    maxWidth: '100%',
  },
});
