import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeCard } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { TurnBubble } from '@/components/TurnBubble';
import { UserText } from '@/components/UserText';
import type { LanguageSelection } from '@/hooks/useLanguageSelection';
import { useTranslationNotices } from '@/hooks/useTranslationNotices';
import { LiveLevels, LiveTranscript } from '../shared/LiveTranscript';
import type { Conversation } from './useConversation';

interface CurrentTurnProps {
  conversation: Conversation;
  selection: LanguageSelection;
}

/** The turn that is being recorded or translated, or that has failed. */
export function CurrentTurn({
  conversation: { state, runner },
  selection,
}: CurrentTurnProps): ReactElement | null {
  const { t } = useTranslation();
  const notices = useTranslationNotices(selection);
  if (!('turn' in state)) return null;
  const { side, sourceLang, sourceText } = state.turn;

  if (state.phase === 'failed') {
    const targetLang =
      side === 'A' ? selection.pair.target : selection.pair.source;
    // Once the user has chosen another language, the text is sent in that one.
    const notice =
      sourceText && targetLang !== state.turn.targetLang
        ? notices.describeFailure(null, () =>
            runner.startTurn({ ...state.turn, targetLang }),
          )
        : notices.describeFailure(state.error, runner.retryTurn);
    const { actions = [] } = notice;
    const discard = {
      label: t('conversation.discard'),
      onPress: runner.cancelTurn,
    };
    return (
      <>
        {sourceText && (
          <TurnBubble side={side}>
            <UserText text={sourceText} language={sourceLang} size="medium" />
          </TurnBubble>
        )}
        <NoticeCard {...notice} actions={[...actions, discard]} />
      </>
    );
  }
  return (
    <TurnBubble side={side}>
      {sourceText ? (
        <>
          <UserText
            text={sourceText}
            language={sourceLang}
            size="small"
            color="textSecondary"
          />
          <Skeleton
            label={t('result.loading')}
            lineWidths={['90%']}
            lineHeight={22}
          />
        </>
      ) : (
        <>
          <LiveTranscript language={sourceLang} size="medium" />
          <LiveLevels height={28} />
        </>
      )}
    </TurnBubble>
  );
}
