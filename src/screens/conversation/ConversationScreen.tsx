import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { StackHeader } from '@/components/Header';
import { ArrowsDownUpIcon, KeyboardIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useSpokenLanguages } from '@/hooks/useLanguageSelection';
import { useMicrophoneAccess } from '@/hooks/useMicrophoneAccess';
import { useSetting } from '@/hooks/useSettings';
import { goBack } from '@/navigation/actions';
import { useAppRuntime } from '@/services/AppRuntime';
import { spacing } from '@/theme';
import { LanguageToolbar } from '../shared/LanguageToolbar';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Screen } from '../shared/Screen';
import { isTurnRunning } from './createTurnRunner';
import { CurrentTurn } from './CurrentTurn';
import { FaceToFaceHalf } from './FaceToFaceHalf';
import { SessionMenuButton } from './SessionMenuButton';
import { SideButton } from './SideButton';
import { TurnComposer } from './TurnComposer';
import { TurnList } from './TurnList';
import { useConversation } from './useConversation';
import { useTurnInput } from './useTurnInput';

export function ConversationScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useAppRuntime();
  const selection = useSpokenLanguages('conversation');
  const conversation = useConversation();
  const access = useMicrophoneAccess();
  const input = useTurnInput(conversation, selection.pair, access);
  const autoSpeak = useSetting('autoSpeak');
  const [isFaceToFace, setIsFaceToFace] = useState(false);
  const isRunning = isTurnRunning(conversation.state);
  const currentTurn = (
    <CurrentTurn conversation={conversation} selection={selection} />
  );

  useEffect(() => device.display.keepAwake('conversation'), [device]);
  const lastResult = conversation.turns.at(-1)?.resultText ?? null;
  useAnnouncement(autoSpeak ? null : lastResult);

  if (access.isDenied) {
    const typeInstead = (): void => {
      access.dismissDenial();
      input.startTyping();
    };
    return (
      <Screen scheme="dark">
        <StackHeader title={t('modes.conversation')} onLeave={goBack} />
        <NoticeView {...access.describeDenial(typeInstead)} />
      </Screen>
    );
  }

  const layoutButton = (
    <Button
      label={
        isFaceToFace
          ? t('conversation.sideBySide')
          : t('conversation.faceToFace')
      }
      icon={ArrowsDownUpIcon}
      variant="secondary"
      size="small"
      onPress={() => setIsFaceToFace(!isFaceToFace)}
    />
  );

  // The keyboard cannot turn, so typing uses the upright layout.
  if (isFaceToFace && !input.composer) {
    const halfProps = { conversation, currentTurn };
    return (
      <Screen scheme="dark">
        <FaceToFaceHalf side="B" control={input.controls.B} {...halfProps} />
        <View style={styles.divider}>
          <OfflineBanner />
          <View style={styles.options}>{layoutButton}</View>
        </View>
        <FaceToFaceHalf side="A" control={input.controls.A} {...halfProps} />
      </Screen>
    );
  }

  const controls = (
    <>
      <View style={styles.options}>
        {layoutButton}
        <Button
          label={t('conversation.type')}
          icon={KeyboardIcon}
          variant="secondary"
          size="small"
          isDisabled={!input.canStartTurn}
          onPress={input.startTyping}
        />
      </View>
      <View style={styles.sides}>
        <SideButton {...input.controls.A} />
        <SideButton {...input.controls.B} />
      </View>
    </>
  );
  return (
    <Screen
      scheme="dark"
      footer={input.composer ? <TurnComposer {...input.composer} /> : controls}
    >
      <StackHeader title={t('modes.conversation')} onLeave={goBack}>
        <SessionMenuButton isDisabled={isRunning} />
      </StackHeader>
      {!input.composer && (
        <LanguageToolbar selection={selection} isDisabled={isRunning} />
      )}
      <TurnList conversation={conversation} currentTurn={currentTurn} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  divider: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  sides: { flexDirection: 'row', marginHorizontal: -spacing.xs },
});
