import { AUTO_DETECT, findLanguage, type Language } from '@tolka/contract';

export interface TesseractModel {
  /** The value of Tesseract's `-l` option. */
  name: string;
  /** ISO 15924 code, as in the language catalogue. */
  script: string;
  /** A probe chooses the model only for text that matches this. */
  textPattern?: RegExp;
}

/** The main models of a complete installation. */
const REQUIRED_MODELS = [
  { name: 'Latin', script: 'Latn', packageSuffix: 'script-latn' },
  { name: 'Cyrillic', script: 'Cyrl', packageSuffix: 'script-cyrl' },
  { name: 'Greek', script: 'Grek', packageSuffix: 'script-grek' },
  { name: 'Arabic', script: 'Arab', packageSuffix: 'script-arab' },
  { name: 'Hebrew', script: 'Hebr', packageSuffix: 'script-hebr' },
  { name: 'Devanagari', script: 'Deva', packageSuffix: 'script-deva' },
  { name: 'Thai', script: 'Thai', packageSuffix: 'script-thai' },
  { name: 'HanS', script: 'Hans', packageSuffix: 'script-hans' },
  // It reads better than the script model, HanT.
  { name: 'chi_tra', script: 'Hant', packageSuffix: 'chi-tra' },
  { name: 'Japanese', script: 'Jpan', packageSuffix: 'script-jpan' },
  { name: 'Hangul', script: 'Kore', packageSuffix: 'script-hang' },
];

/** Models for text that the model of its script cannot read. */
const SUPPLEMENTARY_MODELS = [
  // The Latin model lacks the stacked accents of Vietnamese.
  {
    name: 'vie',
    script: 'Latn',
    language: 'vi',
    packageSuffix: 'vie',
    textPattern: /[\u1ea0-\u1ef9ơư]/iu,
  },
  {
    name: 'Japanese_vert',
    script: 'Jpan',
    language: 'ja',
    packageSuffix: 'script-jpan-vert',
  },
];

const SCRIPT_MODEL_NAMES: Record<string, string> = {
  ...Object.fromEntries(
    REQUIRED_MODELS.map(({ script, name }) => [script, name]),
  ),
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

/** Language models have ISO 639 names, which `Intl` maps to BCP-47: `deu` to `de`. */
export function getModelLanguage(modelName: string): Language | undefined {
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

function findLanguageModel(
  language: string,
  installedNames: readonly string[],
): TesseractModel | undefined {
  const script = findLanguage(language)?.script;
  if (!script) return undefined;
  const name = installedNames.find(
    candidate => getModelLanguage(candidate)?.code === language,
  );
  // A script's model also reads the English on a sign, so it comes first, except
  // for Latin: that model is 20 times larger than a language's and slow to load.
  const prefersScriptModel =
    script !== 'Latn' &&
    installedNames.includes(SCRIPT_MODEL_NAMES[script] ?? '');
  return name && !prefersScriptModel
    ? { name, script }
    : findScriptModel(script, installedNames);
}

/**
 * Returns the models that may read `language`, which can be `AUTO_DETECT`.
 * Each script's main model precedes its supplementary one.
 */
export function selectModels(
  language: string,
  installedNames: readonly string[],
): TesseractModel[] {
  const isAutomatic = language === AUTO_DETECT;
  const mainModels = (
    isAutomatic
      ? Object.keys(SCRIPT_MODEL_NAMES).map(script =>
          findScriptModel(script, installedNames),
        )
      : [findLanguageModel(language, installedNames)]
  ).filter(model => model !== undefined);
  const supplementaryModels = SUPPLEMENTARY_MODELS.filter(
    model =>
      (isAutomatic || model.language === language) &&
      installedNames.includes(model.name) &&
      !mainModels.some(({ name }) => name === model.name),
  );
  return [...mainModels, ...supplementaryModels];
}

/** Lists the Debian packages of the required models that are missing. */
export function listMissingPackages(
  installedNames: readonly string[],
): string[] {
  return [...REQUIRED_MODELS, ...SUPPLEMENTARY_MODELS]
    .filter(({ name }) => !installedNames.includes(name))
    .map(({ packageSuffix }) => `tesseract-ocr-${packageSuffix}`);
}
