/** Case, accents, vowel marks and the spellings that Arabic typists swap freely make no difference. */
function folded(text: string): string {
  const bare = text.normalize('NFD').replace(/[\u0300-\u036f\u064b-\u065f\u0640]/g, '');
  return bare.replace(/ة/g, 'ه').replace(/ى/g, 'ي').toLowerCase();
}

export function matchingName<Named extends { name: string }>(
  items: readonly Named[],
  search: string,
): readonly Named[] {
  const words = folded(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter(({ name }) => words.every((word) => folded(name).includes(word)));
}
