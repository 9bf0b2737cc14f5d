import type { ErrorCode } from '@tolka/contract';
import { ApiError } from '@/services/ApiError';

export function createRefusal(code: ErrorCode, language?: string) {
  return new ApiError({ type: 'refused', code, language });
}

/** A promise that never settles, as from a backend that never answers. */
export function createPendingPromise() {
  return new Promise<never>(() => {});
}

/** Makes the fake list one language with other properties, or not at all. */
export function changeServedLanguage(api, code: string, changes) {
  const { listLanguages } = api;
  api.listLanguages = async signal =>
    (await listLanguages(signal)).flatMap(language => {
      if (language.code !== code) return language;
      return changes ? { ...language, ...changes } : [];
    });
}
