import { afterAll, expect, it } from 'vitest';
import { createOcrService } from './createOcrService';
import { renderImage, stackLines } from './testing/renderImage';

const service = await createOcrService();
afterAll(() => service.close());

it('joins a wrapped sign into one sentence', async () => {
  const image = await renderImage(
    stackLines(['Please keep the', 'door closed.']),
  );
  const { text } = await service.recognizeText(
    image,
    'auto',
    new AbortController().signal,
  );
  expect(text).toBe('Please keep the door closed.');
});
