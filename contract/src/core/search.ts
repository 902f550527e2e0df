/** Without case or accents. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether every typed word is in one of the texts, ignoring case and accents. */
export function matchesSearch(
  search: string,
  texts: readonly string[],
): boolean {
  const haystack = fold(texts.join(' '));
  return fold(search)
    .split(/\s+/)
    .every(word => haystack.includes(word));
}
