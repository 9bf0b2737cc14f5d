import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { FilePlusIcon, FileTextIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useFeedback } from '@/hooks/useFeedback';
import { useWrittenLanguages } from '@/hooks/useLanguageSelection';
import { useSavedTranslation } from '@/hooks/useSavedTranslation';
import { goBack } from '@/navigation/actions';
import { useAppRuntime } from '@/services/AppRuntime';
import type { Translation } from '@/storage/historyEntry';
import { DocumentReader } from '../shared/DocumentReader';
import { LanguageToolbar } from '../shared/LanguageToolbar';
import { ScrollContent } from '../shared/layout';
import { Screen } from '../shared/Screen';
import { createDocumentRunner } from './createDocumentRunner';
import { JobCard } from './JobCard';
import { DOCUMENT_LIMITS, JobFailure } from './JobFailure';

const DOCUMENT_MIME_TYPES = [
  'application/pdf',
  'application/msword',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'text/plain',
];

function JobResult({
  translation,
}: {
  translation: Translation;
}): ReactElement {
  const { t } = useTranslation();
  const historyLink = useSavedTranslation(translation);
  const saveTranslation = useEffectEvent(historyLink.saveOnce);
  useEffect(() => saveTranslation(), [translation]);
  useAnnouncement(t('actions.done'));
  return <DocumentReader translation={translation} historyLink={historyLink} />;
}

export function DocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, device } = useAppRuntime();
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const selection = useWrittenLanguages();
  const { source, target } = selection.pair;
  const [runner] = useState(() => createDocumentRunner(api, device.files));
  const { job } = useStore(runner.store);
  const isRunning = job !== null && !['done', 'failed'].includes(job.status);

  useEffect(() => runner.cancel, [runner]);
  useEffect(
    () => void runner.restart({ source, target }),
    [runner, source, target],
  );

  async function chooseFile(): Promise<void> {
    const file = await device.files
      .pick(DOCUMENT_MIME_TYPES)
      .catch(() => showToast(t('document.unreadableTitle')));
    if (file) await runner.start(file, selection.pair);
  }

  const chooseAction = {
    label: job ? t('document.chooseAnother') : t('document.choose'),
    isDisabled: !isOnline,
    onPress: chooseFile,
  };
  const footerAction = isRunning
    ? { label: t('actions.cancel'), onPress: runner.cancel }
    : chooseAction;

  return (
    <Screen
      footer={
        job &&
        !job.translation && (
          <Button
            {...footerAction}
            variant={isRunning ? 'secondary' : 'primary'}
            size="large"
          />
        )
      }
    >
      <StackHeader title={t('modes.document')} onLeave={goBack}>
        {job?.translation && (
          <IconButton {...chooseAction} icon={FilePlusIcon} />
        )}
      </StackHeader>
      <LanguageToolbar
        selection={selection}
        isDisabled={isRunning}
        canSwap={!job?.translation}
      />
      {!job && (
        <NoticeView
          icon={FileTextIcon}
          title={t('document.emptyTitle')}
          message={t('document.emptyMessage', DOCUMENT_LIMITS)}
          actions={[chooseAction]}
        />
      )}
      {job?.translation && <JobResult translation={job.translation} />}
      {job && !job.translation && (
        <ScrollContent>
          <JobCard job={job} />
          {job.status === 'failed' && (
            <JobFailure
              job={job}
              selection={selection}
              onRetry={() => runner.restart(selection.pair)}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
