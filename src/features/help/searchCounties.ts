/** Names that tenants use for a New York City county. */
export const BOROUGH_NAMES: Partial<Record<string, string>> = {
  Kings: 'Brooklyn',
  'New York': 'Manhattan',
  Richmond: 'Staten Island',
};

function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/\b(condado( de)?|county|the)\b/g, '')
    .replace(/\bsaint\b/g, 'st')
    .replace(/[^a-z]/g, '');
}

/** Matches without regard to case, accents, punctuation, spaces or the word "county". */
export function searchCounties(
  counties: string[],
  query: string,
  aliases: Partial<Record<string, string>> = {},
): string[] {
  const normalizedQuery = normalizeName(query);
  return counties.filter((county) =>
    [county, aliases[county] ?? ''].some((name) => normalizeName(name).includes(normalizedQuery)),
  );
}
