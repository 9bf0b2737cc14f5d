import { MAX_TEXT_LENGTH } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { InfoIcon } from '@/components/icons';

/** Says so if `originalText` had to be cut before it was translated. */
export function TruncationBanner({
  originalText,
}: {
  originalText: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (originalText.length <= MAX_TEXT_LENGTH) return null;
  const message = t('home.truncated', { limit: MAX_TEXT_LENGTH });
  return <Banner icon={InfoIcon} message={message} />;
}
