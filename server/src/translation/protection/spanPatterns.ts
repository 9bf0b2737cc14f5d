import { NUMBER_PATTERN } from '@tolka/contract';

// Sources of regular expressions for the `u` flag. None has a capturing group.

/** One emoji with its modifiers. ©, ® and ™ count only in their emoji form. */
export const EMOJI = String.raw`(?:[#*\d]\uFE0F?\u20E3|(?![©®™](?!\uFE0F))[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}][\uFE0E\uFE0F\u200D\u{E0020}-\u{E007F}]*)`;

/** Latin only, because Chinese and Thai put no space before a code. */
const WORD_CHARACTER = String.raw`[\p{Script=Latin}\d_]`;
const WORD_START = `(?<!${WORD_CHARACTER})`;

const URL_CHARACTER = String.raw`[^\s<>"“”«»()\u3000-\u303F\uFF00-\uFFEF]`;
/** Takes balanced parentheses, and leaves the punctuation of the sentence. */
const URL_REMAINDER = String.raw`(?:${URL_CHARACTER}|\(${URL_CHARACTER}*\))*(?<![.,;:!?'’])`;

const URL = String.raw`${WORD_START}[A-Za-z]{2,16}://${URL_REMAINDER}`;
const EMAIL_ADDRESS = String.raw`${WORD_START}(?:${WORD_CHARACTER}|[.%+-]){1,64}@${WORD_CHARACTER}(?:[.-]?${WORD_CHARACTER})*`;
const HOST_OR_FILE_NAME = String.raw`(?<!${WORD_CHARACTER}|[.-])\w[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}(?!${WORD_CHARACTER})(?:/${URL_REMAINDER})?`;
const HANDLE_OR_HASHTAG = String.raw`${WORD_START}[@#]\p{Script=Latin}${WORD_CHARACTER}*`;
const INLINE_CODE = '`[^`]+`';
/** {name}, <br> and [a]. */
const MARKUP = String.raw`\{\w+\}|</?\w+>|\[\w\]`;
/** K7770031, 12A, AB-123 and user_id, but not 4th, 10km or 3pm. */
const CODE = String.raw`${WORD_START}(?=[A-Z]+-\d|\w*(?:[A-Za-z]\d|\d[A-Z]|\w_\w))${WORD_CHARACTER}+(?:-[A-Z\d]+(?!${WORD_CHARACTER}))*`;
/** Telephone numbers and dates, whose groups must stay in order. */
const DIGIT_GROUPS = String.raw`\+\d+(?:[ -]\d+)+|(?<!\d)\d+(?:[-/]\d+){2,}`;

/** An ordinal is left to the engine: "8th century" is "VIIIe siècle". */
export const CARDINAL_NUMBER = String.raw`(?<!\p{Nd})${NUMBER_PATTERN.source}(?!\p{Nd}|(?:st|nd|rd|th|er|e|\.?[ºª])(?!\p{L}))`;

/** Text that no engine may change. */
export const PROTECTED_SPAN = [
  URL,
  EMAIL_ADDRESS,
  HOST_OR_FILE_NAME,
  HANDLE_OR_HASHTAG,
  INLINE_CODE,
  MARKUP,
  CODE,
  DIGIT_GROUPS,
  EMOJI,
].join('|');
