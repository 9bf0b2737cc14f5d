import { type Language, LANGUAGES } from '@tolka/contract';

/** The 99 codes that every multilingual Whisper model knows. */
const WHISPER_CODES: ReadonlySet<string> = new Set(
  `af am ar as az ba be bg bn bo br bs ca cs cy da de el en es et eu fa fi fo fr
   gl gu ha haw he hi hr ht hu hy id is it ja jw ka kk km kn ko la lb ln lo lt
   lv mg mi mk ml mn mr ms mt my ne nl nn no oc pa pl ps pt ro ru sa sd si sk sl
   sn so sq sr su sv sw ta te tg th tk tl tr tt uk ur uz vi yi yo zh`.split(
    /\s+/,
  ),
);

/** Whisper has no script subtags, and uses some older codes (`no`, `jw`). */
function findWhisperCode({ code, aliases }: Language): string | undefined {
  return [code, ...aliases]
    .map(tag => tag.replace(/-.*/, ''))
    .find(primarySubtag => WHISPER_CODES.has(primarySubtag));
}

export const WHISPER_CODE_BY_LANGUAGE: ReadonlyMap<string, string> = new Map(
  LANGUAGES.flatMap(language => {
    const whisperCode = findWhisperCode(language);
    return whisperCode ? [[language.code, whisperCode]] : [];
  }),
);
