// Apertium's stream format: https://wiki.apertium.org/wiki/Apertium_stream_format

/** NUL flushes a pipeline, and the stages read U+FFFF as the end of input. */
const CONTROL_CHARACTERS = /[\p{Cc}\p{Noncharacter_Code_Point}]/gu;
const RESERVED_CHARACTERS = /[\^$[\]\\/@<>{}]/g;

/**
 * Transfer rules find both ends of a sentence by a full stop. The empty blank
 * marks this one as added.
 */
const SENTENCE_BOUNDARY = '.[]';

/** A rule can move other blanks between an added full stop and its own blank. */
const ADDED_FULL_STOPS = /^\.|\.(?=\[\]|[^.\p{L}\p{N}]*\[\]$)/gu;

/** Converts plain text to the input of a pipeline. */
export function encodeStream(text: string): string {
  const escapedText = text
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(RESERVED_CHARACTERS, '\\$&')
    // Outside a [blank], the post-generator consumes ~, and es-gl mangles @.
    .replace(/(?:~|\\@)+/g, '[$&]');
  const ending = /[.!?]$/.test(text) ? '' : SENTENCE_BOUNDARY;
  return `${SENTENCE_BOUNDARY} ${escapedText}${ending}`;
}

/** Converts the output of a pipeline to plain text. */
export function decodeStream(stream: string): string {
  return stream.replace(ADDED_FULL_STOPS, '').replace(/\\(.)|[[\]]/gsu, '$1');
}
