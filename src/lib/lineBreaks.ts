/** No-break spaces and word joiners keep a phrase such as "months 1–36" on one line. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0').replace(/–/g, '–\u2060');
}
