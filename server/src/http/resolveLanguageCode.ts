import { AUTO_DETECT, findLanguage } from '@tolka/contract';
import { ServiceError } from '../ServiceError';

/** Returns the canonical code for a tag or alias of the catalogue. */
export function resolveLanguageCode(tag: string): string {
  const language = findLanguage(tag);
  if (!language) {
    const message = 'language is not in the catalogue';
    throw new ServiceError('unsupported_language', message, tag);
  }
  return language.code;
}

/** Like `resolveLanguageCode`, but also accepts `AUTO_DETECT`. */
export function resolveSourceCode(tag: string): string {
  return tag.toLowerCase() === AUTO_DETECT
    ? AUTO_DETECT
    : resolveLanguageCode(tag);
}
