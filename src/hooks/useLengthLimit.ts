import { MAX_TEXT_LENGTH } from '@tolka/contract';
import { useTranslation } from 'react-i18next';
import { truncateText } from '@/text/truncateText';
import { useFeedback } from './useFeedback';

/** Returns a function that cuts text to the limit, and says so if it does. */
export function useLengthLimit(): (text: string) => string {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return text => {
    if (text.length > MAX_TEXT_LENGTH) {
      showToast(t('home.truncated', { limit: MAX_TEXT_LENGTH }));
    }
    return truncateText(text, MAX_TEXT_LENGTH);
  };
}
