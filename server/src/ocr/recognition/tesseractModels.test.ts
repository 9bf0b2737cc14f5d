import { describe, expect, it } from 'vitest';
import { listMissingPackages, selectModels } from './tesseractModels';

function selectNames(language: string, installedNames: string[]): string[] {
  return selectModels(language, installedNames).map(model => model.name);
}

describe('selectModels', () => {
  it("uses a Latin-script language's own model", () => {
    expect(selectNames('de', ['Latin', 'deu', 'eng'])).toEqual(['deu']);
  });

  it("uses the script's model for a language without its own", () => {
    expect(selectNames('cs', ['Latin', 'deu', 'eng'])).toEqual(['Latin']);
  });

  it("uses another language's model if the script's is missing", () => {
    expect(selectNames('bg', ['eng', 'rus'])).toEqual(['rus']);
  });

  it('prefers the model of the language to that of another in its script', () => {
    expect(selectNames('uk', ['rus', 'ukr'])).toEqual(['ukr']);
  });

  it('finds no model for a script that is not installed', () => {
    expect(selectNames('ka', ['Latin', 'eng', 'osd'])).toEqual([]);
  });

  it('adds the vertical model for Japanese', () => {
    expect(selectNames('ja', ['Japanese_vert', 'Japanese', 'vie'])).toEqual([
      'Japanese',
      'Japanese_vert',
    ]);
  });

  it('offers one model of each script when the language is not given', () => {
    expect(
      selectNames('auto', ['Latin', 'chi_tra', 'deu', 'osd', 'rus']),
    ).toEqual(['Latin', 'rus', 'chi_tra']);
  });
});

describe('listMissingPackages', () => {
  it('names the packages of the missing models only', () => {
    const packages = listMissingPackages(['Latin']);
    expect(packages).toContain('tesseract-ocr-script-hang');
    expect(packages).not.toContain('tesseract-ocr-script-latn');
  });
});
