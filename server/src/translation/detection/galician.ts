/** Frequent Galician words that neither Spanish nor Portuguese spells this way. */
const GALICIAN_WORDS = new Set(
  `non unha dunha nunha cunha dun nun cun coa coas súa súas túa túas miña miñas
   noso nosa nosos nosas voso vosa vostede vostedes lle lles moi moito moita
   moitos moitas máis tamén xa aínda sen cando ninguén alguén ningunha algunha
   dúas hai teño tes teñen tiña quen iso hoxe onte mañá despois cousa cousas
   xente facer fai dixo dicir gústame grazas bo muller fillo filla irmán irmá
   nai traballo mellor auga alí`.split(/\s+/),
);

/** eld lacks Galician, and fastText takes most short phrases for its neighbours. */
export function isMistakenGalician(
  language: string | undefined,
  words: string,
): boolean {
  return (
    (language === 'es' || language === 'pt') &&
    words.split(' ').some(word => GALICIAN_WORDS.has(word))
  );
}
