/** Sounds and control tokens: [BLANK_AUDIO], (music), *sighs*, ♪, <|en|>. */
const ANNOTATION_PATTERN =
  /\[[^[\]]*\]|\([^()]*\)|（[^（）]*）|【[^【】]*】|\*[^*\s][^*]*\*|<\|[^|]*\|>|[♩♪♫♬]/g;

/** Reduces Whisper's output to one line of the words that were spoken. */
export function cleanTranscript(rawText: string): string {
  const text = rawText
    // A line break ends each segment, which brings its own leading space.
    .replaceAll('\n', '')
    .replace(ANNOTATION_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
  return /[\p{L}\p{N}]/u.test(text) ? text : '';
}
