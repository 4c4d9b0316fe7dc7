const escapesByCharacter: Record<string, string> = {
  '\\': '\\\\',
  '\n': '\\n',
  '\r': '\\r',
  '\t': '\\t',
};

function escapeText(text: string): string {
  return text.replace(/[\\\n\r\t]/g, (character) => escapesByCharacter[character] ?? character);
}

/** One row in the text format of `COPY`, with its line ending. */
export function serializeCopyRow(fields: (string | null)[]): string {
  return `${fields.map((field) => (field === null ? '\\N' : escapeText(field))).join('\t')}\n`;
}
