function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'’.]/g, '')
    .toLowerCase();
}

/** Reports whether `text` contains every word of `query`, ignoring case, accents and word order. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/[\s,]+/)
    .every((word) => normalizedText.includes(word));
}
