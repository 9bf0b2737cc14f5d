// Apertium's stream format: https://wiki.apertium.org/wiki/Apertium_stream_format

/** NUL flushes a pipeline, and the stages read U+FFFF as the end of input. */
const CONTROL_CHARACTERS = /[\p{Cc}\p{Noncharacter_Code_Point}]/gu;
const RESERVED_CHARACTERS = /[\^$[\]\\/@<>{}]/g;

/** The full stop ends any open rule; the empty blank marks it as added. */
const SENTENCE_END = '.[]';

/** Converts plain text to the input of a pipeline. */
export function encodeStream(text: string): string {
  const escapedText = text
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(RESERVED_CHARACTERS, '\\$&')
    // The post-generator consumes a tilde that is not inside a [blank].
    .replace(/~+/g, '[$&]');
  return escapedText + SENTENCE_END;
}

/** Converts the output of a pipeline to plain text. */
export function decodeStream(stream: string): string {
  return stream.replace(/\\(.)|\.\[\]|[[\]]/gsu, '$1');
}
