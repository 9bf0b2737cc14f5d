import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { PaperPlaneRightIcon, XIcon } from '@/components/icons';
import { UserTextInput } from '@/components/UserTextInput';
import { useLanguageName } from '@/i18n/useLanguageName';
import type { ConversationSide } from '@/storage/historyEntry';
import { spacing } from '@/theme';

const SIDES = ['A', 'B'] as const;

export interface TurnComposerProps {
  side: ConversationSide;
  languages: Record<ConversationSide, string>;
  text: string;
  canSend: boolean;
  onChangeSide(side: ConversationSide): void;
  onChangeText(text: string): void;
  onSend(): void;
  onClose(): void;
}

export function TurnComposer(props: TurnComposerProps): ReactElement {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const { side, languages, text } = props;
  const label = t('conversation.typeIn', {
    language: getLanguageName(languages[side]),
  });
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View role="radiogroup" style={styles.sides}>
          {SIDES.map(option => (
            <Chip
              key={option}
              label={getLanguageName(languages[option])}
              isSelected={option === side}
              style={styles.chip}
              onPress={() => props.onChangeSide(option)}
            />
          ))}
        </View>
        <IconButton
          label={t('actions.close')}
          icon={XIcon}
          onPress={props.onClose}
        />
      </View>
      <View style={styles.row}>
        <UserTextInput
          autoFocus
          label={label}
          placeholder={label}
          value={text}
          language={languages[side]}
          size="medium"
          style={styles.input}
          onChangeText={props.onChangeText}
        />
        <IconButton
          label={t('conversation.send')}
          icon={PaperPlaneRightIcon}
          variant="primary"
          isFilled
          isDirectional
          isDisabled={!props.canSend || text.trim() === ''}
          onPress={props.onSend}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sides: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  chip: { flexShrink: 1 },
  input: { flex: 1, maxHeight: 104, marginStart: spacing.sm },
});
