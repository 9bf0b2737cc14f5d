import { expect, it } from 'vitest';
import { convertArpabetToIpa } from './arpabet';

it.each([
  ['leaves one syllable unmarked', 'CH ER1 CH', 'tʃɜrtʃ'],
  ['reduces unstressed vowels', 'AH1 DH ER0', 'ˈʌðər'],
  ['marks stress before the whole onset', 'IH0 K S P L EY1 N', 'ɪkˈspleɪn'],
  ['keeps an affricate whole', 'EH2 N JH OY1', 'ˌɛnˈdʒɔɪ'],
  ['moves the r of a vowel to the next syllable', 'ER0 EY1 N JH', 'əˈreɪndʒ'],
  ['drops stress after the main one', 'HH AA1 S P IH2 T AH0 L', 'ˈhɑspɪtəl'],
])('%s', (_name, arpabet, expectedIpa) => {
  expect(convertArpabetToIpa(arpabet)).toBe(expectedIpa);
});
