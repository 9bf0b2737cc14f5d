/** Text lengths are counted in UTF-16 code units, as `String.length` does. */
export const MAX_TEXT_LENGTH = 5_000;
export const MAX_CHUNK_LENGTH = 4_500;
export const MAX_DOCUMENT_TEXT_LENGTH = 20_000;
export const MAX_WORD_LENGTH = 100;

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_AUDIO_SECONDS = 60;
export const MAX_SCANNED_PAGE_COUNT = 2;

/** The app abandons a request after this time. */
export const REQUEST_TIMEOUT_MS = 15_000;
