const escapesByCharacter: Record<string, string> = {
  '\\': '\\\\',
  '\n': '\\n',
  '\r': '\\r',
  '\t': '\\t',
};

const specialCharacters = Object.keys(escapesByCharacter);

function escapeText(text: string): string {
  // Most text has none, and these searches take a tenth of the time of the expression's.
  if (!specialCharacters.some((character) => text.includes(character))) return text;
  return text.replace(/[\\\n\r\t]/g, (character) => escapesByCharacter[character] ?? character);
}

/** One row in the text format of `COPY`, with its line ending. */
export function serializeCopyRow(fields: (string | null)[]): string {
  return `${fields.map((field) => (field === null ? '\\N' : escapeText(field))).join('\t')}\n`;
}
