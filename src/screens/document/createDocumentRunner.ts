import { MAX_UPLOAD_BYTES } from '@tolka/contract';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Files, PickedFile } from '@/device/files';
import {
  ApiError,
  type FailureReason,
  getFailureReason,
} from '@/services/ApiError';
import type { Bytes, TranslationApi } from '@/services/TranslationApi';
import type { Translation } from '@/storage/historyEntry';
import type { LanguagePair } from '@/text/languagePair';
import { translateDocument } from './translateDocument';

/** The share of the progress bar that extraction takes. */
const EXTRACTION_PROGRESS = 0.2;

export interface DocumentJob {
  id: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
  status: 'picked' | 'extracting' | 'translating' | 'done' | 'failed';
  /** Between 0 and 1. */
  progress: number;
  /** The extracted text, kept so that another run needs no second upload. */
  text?: string;
  chunk?: { index: number; count: number };
  errorCode?: FailureReason | 'no_text' | 'same_language';
  error?: unknown;
  translation?: Translation;
}

export interface DocumentRunner {
  store: StoreApi<{ job: DocumentJob | null }>;
  /** Replaces the current job with one for `file`, and deletes that copy. */
  start(file: PickedFile, pair: LanguagePair): Promise<void>;
  /** Runs the current job again, after a failure or with other languages. */
  restart(pair: LanguagePair): Promise<void>;
  cancel(): void;
}

async function readUpload(files: Files, file: PickedFile): Promise<Bytes> {
  try {
    if (file.sizeBytes > MAX_UPLOAD_BYTES) {
      throw new ApiError({ type: 'refused', code: 'payload_too_large' });
    }
    return await files.readBytes(file.uri).catch(() => {
      throw new ApiError({ type: 'refused', code: 'unreadable_file' });
    });
  } finally {
    files.deleteTemporaryFile(file.uri);
  }
}

/** The state machine that takes a picked file to its translation. */
export function createDocumentRunner(
  api: TranslationApi,
  files: Files,
): DocumentRunner {
  const store = createStore<{ job: DocumentJob | null }>(() => ({ job: null }));
  let controller = new AbortController();
  let upload: Promise<Bytes>;

  async function runJob(
    picked: DocumentJob,
    pair: LanguagePair,
  ): Promise<void> {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    let job = picked;

    function updateJob(changes: Partial<DocumentJob>): void {
      job = { ...job, ...changes };
      if (!signal.aborted) store.setState({ job });
    }

    try {
      updateJob({ status: 'extracting', progress: EXTRACTION_PROGRESS / 2 });
      const text =
        job.text ?? (await api.extractText(await upload, signal)).trim();
      if (!text) return updateJob({ status: 'failed', errorCode: 'no_text' });

      updateJob({ status: 'translating', text });
      const { result, detectedLang, engine } = await translateDocument({
        api,
        text,
        pair,
        signal,
        onChunkStart: (index, count) =>
          updateJob({
            chunk: { index, count },
            progress:
              EXTRACTION_PROGRESS + ((1 - EXTRACTION_PROGRESS) * index) / count,
          }),
      });
      if (detectedLang === pair.target) {
        return updateJob({ status: 'failed', errorCode: 'same_language' });
      }
      const translation: Translation = {
        mode: 'document',
        sourceLang: pair.source,
        detectedLang,
        targetLang: pair.target,
        sourceText: text,
        resultText: result,
        engine,
        fileName: job.fileName,
        conversation: null,
      };
      updateJob({ status: 'done', progress: 1, translation });
    } catch (error) {
      updateJob({
        status: 'failed',
        errorCode: getFailureReason(error),
        error,
      });
    }
  }

  function createJob(
    file: Pick<DocumentJob, 'fileName' | 'mime' | 'sizeBytes' | 'text'>,
  ): DocumentJob {
    const { fileName, mime, sizeBytes, text } = file;
    const id = createUuid();
    return {
      id,
      fileName,
      mime,
      sizeBytes,
      text,
      status: 'picked',
      progress: 0,
    };
  }

  return {
    store,

    start(file, pair) {
      upload = readUpload(files, file);
      return runJob(createJob({ ...file, fileName: file.name }), pair);
    },

    async restart(pair) {
      const { job } = store.getState();
      if (job) await runJob(createJob(job), pair);
    },

    cancel() {
      controller.abort();
      store.setState({ job: null });
    },
  };
}
