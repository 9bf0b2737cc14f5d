import { getTextDirection, markDirection } from './direction';

describe('getTextDirection', () => {
  it('follows the language rather than the first letter', () => {
    expect(getTextDirection('ar', 'USB غير متوفر')).toBe('rtl');
  });

  it('follows the first letter while the language is unknown', () => {
    expect(getTextDirection('auto', '12 שלום')).toBe('rtl');
  });
});

describe('markDirection', () => {
  it('marks only the lines that start in the other direction', () => {
    expect(markDirection('مرحبا\nUSB هنا', 'rtl')).toBe('مرحبا\n\u200fUSB هنا');
  });
});
