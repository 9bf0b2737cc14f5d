import { MAX_DOCUMENT_TEXT_LENGTH, MAX_UPLOAD_BYTES } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FileXIcon, LockIcon } from '@/components/icons';
import { NoticeCard } from '@/components/Notice';
import type { LanguageSelection } from '@/hooks/useLanguageSelection';
import { useRetryToast } from '@/hooks/useRetryToast';
import { useTranslationNotices } from '@/hooks/useTranslationNotices';
import type { DocumentJob } from './createDocumentRunner';

export const DOCUMENT_LIMITS = {
  megabytes: MAX_UPLOAD_BYTES / 1024 / 1024,
  limit: MAX_DOCUMENT_TEXT_LENGTH,
};

/** The failures that lie in the file, with the keys of their messages. */
const REFUSALS = [
  { errorCode: 'payload_too_large', key: 'tooLarge' },
  { errorCode: 'text_too_long', key: 'tooLong' },
  { errorCode: 'password_protected', key: 'password' },
  { errorCode: 'unreadable_file', key: 'unreadable' },
  { errorCode: 'no_text', key: 'noText' },
  { errorCode: 'scan_too_long', key: 'scanTooLong' },
] as const;

interface JobFailureProps {
  job: DocumentJob;
  selection: LanguageSelection;
  onRetry(): void;
}

export function JobFailure({
  job: { errorCode, error },
  selection,
  onRetry,
}: JobFailureProps): ReactElement {
  const { t } = useTranslation();
  const notices = useTranslationNotices(selection);
  useRetryToast(error, onRetry);

  if (errorCode === 'same_language') {
    return <NoticeCard {...notices.sameLanguage} />;
  }
  const refusal = REFUSALS.find(entry => entry.errorCode === errorCode);
  if (!refusal) {
    return <NoticeCard {...notices.describeFailure(error, onRetry)} />;
  }
  return (
    <NoticeCard
      icon={refusal.key === 'password' ? LockIcon : FileXIcon}
      title={t(`document.${refusal.key}Title`)}
      message={t(`document.${refusal.key}Message`, DOCUMENT_LIMITS)}
    />
  );
}
