import type { DialogContent } from '@/components/Dialog';
import type { ToastContent } from '@/components/Toast';
import type { ConversationSession } from '@/storage/historyEntry';

/** The input fields of the tabs, and the text that two of them last submitted. */
export type DraftName =
  | 'home'
  | 'homeSubmitted'
  | 'history'
  | 'dictionary'
  | 'dictionaryWord'
  | 'phrasebook';

export interface LanguageRequest {
  /** `source` offers Detect; `spoken` tags languages without recognition. */
  role: 'source' | 'target' | 'spoken' | 'conversation' | 'interface';
  selectedCode: string | null;
  onSelect(code: string): void;
}

export interface FullScreenContent {
  sourceText: string;
  sourceLang: string;
  resultText: string;
  targetLang: string;
}

/**
 * State that outlives a screen but is not stored. The router decodes route
 * parameters more than once, so text passes between screens through here.
 */
export interface UiState {
  isInForeground: boolean;
  /** Settings reloaded the app to change its direction. */
  shouldReopenSettings: boolean;
  drafts: Partial<Record<DraftName, string>>;
  toast: ToastContent | null;
  dialog: DialogContent | null;
  languageRequest: LanguageRequest | null;
  fullScreenContent: FullScreenContent | null;
  conversation: ConversationSession | null;
}

export const INITIAL_UI_STATE: UiState = {
  isInForeground: true,
  shouldReopenSettings: false,
  drafts: {},
  toast: null,
  dialog: null,
  languageRequest: null,
  fullScreenContent: null,
  conversation: null,
};
