/**
 * A spreadsheet runs a cell that starts like a formula; an apostrophe makes it text. One that is
 * already there gets a second, so that reading the cell back is never in doubt.
 */
export function guardCell(text: string): string {
  return /^'*\s*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text;
}

export function unguardCell(text: string): string {
  return text.replace(/^'(?='*\s*[=+\-@＝＋－＠])/, '');
}
