import { REQUEST_TIMEOUT_MS } from '@tolka/contract';
import { getFailureReason } from './ApiError';
import { runWithTimeout } from './runWithTimeout';
import type { TranslationApi } from './TranslationApi';

/** Gives every call the request timeout, and reports its network failures. */
export function withTimeoutAndFailureReport(
  api: TranslationApi,
  onNetworkFailure: () => void,
): TranslationApi {
  async function runCall<Result>(
    signal: AbortSignal,
    call: (callSignal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await runWithTimeout(call, REQUEST_TIMEOUT_MS, signal);
    } catch (error) {
      if (getFailureReason(error) === 'network') onNetworkFailure();
      throw error;
    }
  }

  return {
    checkHealth: signal =>
      runCall(signal, callSignal => api.checkHealth(callSignal)),
    listLanguages: signal =>
      runCall(signal, callSignal => api.listLanguages(callSignal)),
    translate: (request, signal) =>
      runCall(signal, callSignal => api.translate(request, callSignal)),
    transcribe: (wav, language, signal) =>
      runCall(signal, callSignal => api.transcribe(wav, language, callSignal)),
    recognizeText: (image, language, signal) =>
      runCall(signal, callSignal =>
        api.recognizeText(image, language, callSignal),
      ),
    extractText: (file, signal) =>
      runCall(signal, callSignal => api.extractText(file, callSignal)),
    lookUpWord: (word, signal) =>
      runCall(signal, callSignal => api.lookUpWord(word, callSignal)),
  };
}
