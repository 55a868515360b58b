/** Joins the visible parts of a row into one accessibility label, with a pause after each. */
export function joinSentences(parts: (string | false | null | undefined)[]): string {
  return parts
    .filter((part) => typeof part === 'string' && part !== '')
    .join('. ')
    .replace(/([.?!])\. /g, '$1 ');
}
