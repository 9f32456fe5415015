const NO_BREAK = '\u00a0';
const NARROW_NO_BREAK = '\u202f';

/** Curls apostrophes and, in French, binds punctuation and units to the word beside them. */
export function typeset(text: string, language: string): string {
  const curled = text.replace(/(?<=[\p{L}}])'/gu, '’');
  if (language !== 'fr') return curled;
  return curled.replace(/ (?=[;!?])/g, NARROW_NO_BREAK).replace(/ (?=[:»%€])|(?<=«) /g, NO_BREAK);
}
