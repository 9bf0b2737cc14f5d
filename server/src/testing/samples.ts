import { createDocx } from '../documents/testing/createDocx';
import { createPdf, createProsePage } from '../documents/testing/createPdf';
import { renderImage, stackLines } from '../ocr/testing/renderImage';
import { readRecording } from '../speech/testing/recordings';
import { createTranslateRequest, type HttpRequest } from './httpClient';

/** A valid request whose answer differs from that of the other variants. */
export interface Sample {
  request: HttpRequest;
  /** A part of the right response body. */
  expectedText: string;
}

const NOUNS = [
  ['dog', 'perro'],
  ['church', 'iglesia'],
  ['garden', 'jardín'],
  ['window', 'ventana'],
  ['bridge', 'puente'],
  ['island', 'isla'],
  ['mountain', 'montaña'],
  ['bicycle', 'bicicleta'],
] as const;

const UTTERANCES = [
  ['ten of clubs', 'of clubs'],
  ['seven of clubs', 'Seven of clubs'],
  ['eight of spades four of clubs seven of hearts', 'seven of hearts'],
] as const;

export const VARIANT_COUNT = NOUNS.length;

function describeVariant(variantIndex: number) {
  const [noun, spanishNoun] = NOUNS[variantIndex % NOUNS.length]!;
  const sentence = `My sister has seen the ${noun} today.`;
  return { noun, spanishNoun, sentence };
}

export const SAMPLE_FACTORIES = {
  async shortText(variantIndex) {
    const { sentence, spanishNoun } = describeVariant(variantIndex);
    const request = createTranslateRequest(sentence);
    return { request, expectedText: spanishNoun };
  },
  async detectedText(variantIndex) {
    const { noun, spanishNoun } = describeVariant(variantIndex);
    const text = `Mi hermana dice que hoy no puede pagar: ${spanishNoun}.`;
    const request = createTranslateRequest(text, 'auto', 'en');
    return { request, expectedText: noun };
  },
  async longText(variantIndex) {
    const { sentence, spanishNoun } = describeVariant(variantIndex);
    const lines = Array.from({ length: 100 }, (_, row) => `${row} ${sentence}`);
    const request = createTranslateRequest(lines.join('\n'));
    return { request, expectedText: spanishNoun };
  },
  async word(variantIndex) {
    const { noun } = describeVariant(variantIndex);
    const request = { path: `/dictionary?word=${noun}` };
    return { request, expectedText: `"word":"${noun}"` };
  },
  async wordAudio(variantIndex) {
    const { noun } = describeVariant(variantIndex);
    const request = { path: `/dictionary/audio?word=${noun}` };
    return { request, expectedText: 'WAVE' };
  },
  async pdf(variantIndex) {
    const { sentence } = describeVariant(variantIndex);
    const body = await createPdf([createProsePage([sentence])]);
    return { request: { path: '/extract', body }, expectedText: sentence };
  },
  async docx(variantIndex) {
    const { sentence } = describeVariant(variantIndex);
    const body = createDocx([[sentence]]);
    return { request: { path: '/extract', body }, expectedText: sentence };
  },
  async photo(variantIndex) {
    const { sentence } = describeVariant(variantIndex);
    const body = await renderImage(stackLines([sentence]));
    return { request: { path: '/ocr', body }, expectedText: sentence };
  },
  async speech(variantIndex) {
    const [words, expectedText] = UTTERANCES[variantIndex % UTTERANCES.length]!;
    const body = readRecording(words).wav;
    return { request: { path: '/stt?language=en', body }, expectedText };
  },
} satisfies Record<string, (variantIndex: number) => Promise<Sample>>;

export type SampleKind = keyof typeof SAMPLE_FACTORIES;

export const SAMPLE_KINDS = Object.keys(SAMPLE_FACTORIES) as SampleKind[];
