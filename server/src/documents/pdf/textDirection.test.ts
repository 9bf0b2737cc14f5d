import { expect, it } from 'vitest';
import { convertToLogicalOrder } from './textDirection';

const reverseText = (text: string) => [...text].reverse().join('');

it('reverses a right-to-left line, with its full stop', () => {
  expect(convertToLogicalOrder(reverseText('שלום עולם.'))).toBe('שלום עולם.');
});

it('keeps the order inside numbers and Latin words', () => {
  const visualText = `${reverseText('في الغرفة')} WiFi ${reverseText('يوجد')} 25 ${reverseText('رقم')}`;
  expect(convertToLogicalOrder(visualText)).toBe('رقم 25 يوجد WiFi في الغرفة');
});

it('reverses only the right-to-left words of a left-to-right line', () => {
  expect(
    convertToLogicalOrder(`They say ${reverseText('בוקר טוב')} each morning`),
  ).toBe('They say בוקר טוב each morning');
});

it('restores the order of a lam-alef ligature after the article', () => {
  expect(convertToLogicalOrder(reverseText('الطابق األول'))).toBe(
    'الطابق الأول',
  );
});
