import { v4 as createUuid } from 'uuid';
import type {
  ConversationSession,
  ConversationSide,
  ConversationTurn,
  Translation,
} from '@/storage/historyEntry';

export type CompletedTurn = Omit<
  ConversationTurn,
  'id' | 'sessionId' | 'order'
>;

/** What `side` said or was told in a turn, in that side's language. */
export function getTurnText(
  turn: CompletedTurn,
  side: ConversationSide,
): { text: string; language: string } {
  return turn.side === side
    ? { text: turn.sourceText, language: turn.sourceLang }
    : { text: turn.resultText, language: turn.targetLang };
}

/** Whether `turn` is between the session's two languages, in either direction. */
export function belongsToSession(
  { langA, langB }: ConversationSession,
  turn: CompletedTurn,
): boolean {
  return [turn.sourceLang, turn.targetLang].every(
    code => code === langA || code === langB,
  );
}

/** The first turn starts a session. A saved session has unsaved changes again. */
export function appendTurn(
  currentSession: ConversationSession | null,
  turn: CompletedTurn,
): ConversationSession {
  const session = currentSession ?? {
    id: createUuid(),
    langA: getTurnText(turn, 'A').language,
    langB: getTurnText(turn, 'B').language,
    createdAt: new Date().toISOString(),
    savedAsTranslationId: null,
    turns: [],
  };
  const { id: sessionId, turns } = session;
  const newTurn = { ...turn, id: createUuid(), sessionId, order: turns.length };
  return { ...session, savedAsTranslationId: null, turns: [...turns, newTurn] };
}

/** One history entry, whose two texts are the whole session in each language. */
export function convertToTranslation(
  session: ConversationSession,
): Translation {
  const joinTurns = (language: string): string =>
    session.turns
      .map(turn =>
        turn.sourceLang === language ? turn.sourceText : turn.resultText,
      )
      .join('\n');
  return {
    mode: 'voice',
    sourceLang: session.langA,
    detectedLang: null,
    targetLang: session.langB,
    sourceText: joinTurns(session.langA),
    resultText: joinTurns(session.langB),
    engine: null,
    fileName: null,
    conversation: session,
  };
}
