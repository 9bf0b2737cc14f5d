/** What an engine read in one line. */
export interface Reading {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

export const EMPTY_READING: Reading = { text: '', confidence: 0 };
