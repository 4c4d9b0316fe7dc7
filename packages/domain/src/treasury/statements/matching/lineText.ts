/** In lower case and without accents. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? []
  );
}

/** The distinct numbers of three or more digits, without leading zeros. Shorter ones occur by chance. */
export function listNumbers(text: string): string[] {
  return [...new Set(text.match(/[1-9]\d{2,}/g))];
}
