/** Languages for which phones commonly offer a text-to-speech voice. */
export const COMMON_VOICE_LANGUAGES: ReadonlySet<string> = new Set(
  `ar bg bn bs ca cs cy da de el en es et fi fil fr gu he hi hr hu id is it ja
   jv km kn ko lt lv ml mr ms nb ne nl pa pl pt ro ru si sk sl sq sr su sv sw
   ta te th tr uk ur vi zh-Hans zh-Hant`.split(/\s+/),
);
