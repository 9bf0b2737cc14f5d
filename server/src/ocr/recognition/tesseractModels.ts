import { AUTO_DETECT, findLanguage, type Language } from '@tolka/contract';

export interface TesseractModel {
  /** The value of Tesseract's `-l` option. */
  name: string;
  /** ISO 15924 code, as in the language catalogue. */
  script: string;
}

/** The scripts that a complete installation reads, with their script models. */
const REQUIRED_MODEL_NAMES: Record<string, string> = {
  Latn: 'Latin',
  Cyrl: 'Cyrillic',
  Grek: 'Greek',
  Arab: 'Arabic',
  Hebr: 'Hebrew',
  Deva: 'Devanagari',
  Thai: 'Thai',
  Hans: 'HanS',
  Hant: 'HanT',
  Jpan: 'Japanese',
  Kore: 'Hangul',
};

const SCRIPT_MODEL_NAMES: Record<string, string> = {
  ...REQUIRED_MODEL_NAMES,
  Armn: 'Armenian',
  Beng: 'Bengali',
  Ethi: 'Ethiopic',
  Geor: 'Georgian',
  Gujr: 'Gujarati',
  Guru: 'Gurmukhi',
  Khmr: 'Khmer',
  Knda: 'Kannada',
  Laoo: 'Lao',
  Mlym: 'Malayalam',
  Mymr: 'Myanmar',
  Orya: 'Oriya',
  Sinh: 'Sinhala',
  Taml: 'Tamil',
  Telu: 'Telugu',
  Tibt: 'Tibetan',
};

/** The Latin script model lacks the stacked accents of Vietnamese. */
const VIETNAMESE_MODEL: TesseractModel = { name: 'vie', script: 'Latn' };

/** Language models have ISO 639 names, which `Intl` maps to BCP-47: `deu` to `de`. */
function getModelLanguage(modelName: string): Language | undefined {
  if (modelName === 'chi_sim') return findLanguage('zh-Hans');
  if (modelName === 'chi_tra') return findLanguage('zh-Hant');
  if (!/^[a-z]{3}$/.test(modelName)) return undefined;
  return findLanguage(new Intl.Locale(modelName).language);
}

/** Prefers the script's model to that of one language, which knows fewer letters. */
function findScriptModel(
  script: string,
  installedNames: readonly string[],
): TesseractModel | undefined {
  const name =
    installedNames.find(
      candidate => candidate === SCRIPT_MODEL_NAMES[script],
    ) ??
    installedNames.find(
      candidate => getModelLanguage(candidate)?.script === script,
    );
  return name ? { name, script } : undefined;
}

/**
 * Returns the models that may read `language`: one for each installed script
 * for `AUTO_DETECT`, otherwise one at most.
 */
export function selectModels(
  language: string,
  installedNames: readonly string[],
): TesseractModel[] {
  if (language === AUTO_DETECT) {
    const scriptModels = Object.keys(SCRIPT_MODEL_NAMES).flatMap(
      script => findScriptModel(script, installedNames) ?? [],
    );
    return installedNames.includes(VIETNAMESE_MODEL.name)
      ? [...scriptModels, VIETNAMESE_MODEL]
      : scriptModels;
  }
  const script = findLanguage(language)?.script;
  if (!script) return [];
  // Script models also read the English on a sign, so they come first, except
  // for Latin: that model is 20 times larger than a language's and slow to load.
  const name = installedNames.find(
    candidate =>
      script === 'Latn' && getModelLanguage(candidate)?.code === language,
  );
  const model = name
    ? { name, script }
    : findScriptModel(script, installedNames);
  return model ? [model] : [];
}

/** Lists the Debian packages of the required models that are missing. */
export function listMissingPackages(
  installedNames: readonly string[],
): string[] {
  const suffixes = Object.entries(REQUIRED_MODEL_NAMES)
    .filter(([, name]) => !installedNames.includes(name))
    .map(
      ([script]) =>
        `script-${script === 'Kore' ? 'hang' : script.toLowerCase()}`,
    );
  if (!installedNames.includes(VIETNAMESE_MODEL.name))
    suffixes.push(VIETNAMESE_MODEL.name);
  return suffixes.map(suffix => `tesseract-ocr-${suffix}`);
}
