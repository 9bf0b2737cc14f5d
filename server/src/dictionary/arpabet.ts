/** A phone that is not listed is the same letter in lower case. */
const IPA_BY_PHONE: Record<string, string> = {
  AA: 'ɑ',
  AE: 'æ',
  AH: 'ʌ',
  AH0: 'ə',
  AO: 'ɔ',
  AW: 'aʊ',
  AY: 'aɪ',
  EH: 'ɛ',
  ER: 'ɜ',
  ER0: 'ə',
  EY: 'eɪ',
  IH: 'ɪ',
  IY: 'i',
  OW: 'oʊ',
  OY: 'ɔɪ',
  UH: 'ʊ',
  UW: 'u',
  CH: 'tʃ',
  DH: 'ð',
  G: 'ɡ',
  HH: 'h',
  JH: 'dʒ',
  NG: 'ŋ',
  SH: 'ʃ',
  TH: 'θ',
  Y: 'j',
  ZH: 'ʒ',
};

/** The longest run of final consonants that can begin an English syllable. */
const ONSET =
  /(?:s[ptk]r|s[pk][lj]|skw|[pbtdkɡfθʃ]r|[pbkɡfs]l|[tdkɡs]w|[pbkɡfvmh]j|s[ptk]|tʃ|dʒ|[^ŋ])?$/u;

const NO_STRESS = '0';
const PRIMARY_STRESS = '1';

/**
 * Converts CMUdict's phones (`HH AH0 L OW1`) to IPA (`həˈloʊ`). As in learners'
 * dictionaries, neither one syllable nor a stress after the main one is marked.
 */
export function convertArpabetToIpa(arpabet: string): string {
  const phones = arpabet.split(' ');
  const isPolysyllabic = phones.filter(phone => /\d/.test(phone)).length > 1;
  const mainStressIndex = phones.findLastIndex(phone =>
    phone.endsWith(PRIMARY_STRESS),
  );
  let ipa = '';
  let consonants = '';
  for (const [index, phone] of phones.entries()) {
    const [name = '', stress] = phone.split(/(?=\d)/);
    const symbol =
      IPA_BY_PHONE[phone] ?? IPA_BY_PHONE[name] ?? name.toLowerCase();
    if (stress === undefined) {
      consonants += symbol;
      continue;
    }
    if (isPolysyllabic && stress !== NO_STRESS && index <= mainStressIndex) {
      const mark = index === mainStressIndex ? 'ˈ' : 'ˌ';
      consonants =
        ipa === '' ? mark + consonants : consonants.replace(ONSET, `${mark}$&`);
    }
    ipa += consonants + symbol;
    // The r of this vowel can begin the next syllable, as in `arrange`.
    consonants = name === 'ER' ? 'r' : '';
  }
  return ipa + consonants;
}
