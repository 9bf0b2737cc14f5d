import type { ReactElement } from 'react';
import type { LanguageSelection } from '@/hooks/useLanguageSelection';
import type { TextTranslation } from '@/hooks/useTextTranslation';
import { SourceCard } from './SourceCard';
import { TranslationOutcomeView } from './TranslationOutcomeView';

interface EditableTranslationProps {
  text: string;
  textTranslation: TextTranslation;
  selection: LanguageSelection;
  onEdit(text: string): void;
}

/** A text that the user did not type, which they can correct, and its result. */
export function EditableTranslation({
  text,
  textTranslation,
  selection,
  onEdit,
}: EditableTranslationProps): ReactElement {
  return (
    <>
      <SourceCard
        text={text}
        sourceLang={selection.pair.source}
        detectedLang={textTranslation.detectedLang}
        onEdit={onEdit}
      />
      <TranslationOutcomeView
        textTranslation={textTranslation}
        selection={selection}
      />
    </>
  );
}
