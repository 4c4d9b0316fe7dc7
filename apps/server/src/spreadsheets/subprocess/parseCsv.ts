import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { assertLimit, assertSheetLimits } from './limits';
import { serveTask } from './serveTask';

const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];
/** Empty lines too. */
const MAX_LINE_COUNT = 100_000;
/** A cell that starts with a quotation mark, unless it is text such as `"EL SOL" SA`. */
const QUOTED_CELL_PATTERN = /^"(?![^"]+"[^"])/;

export interface ParsedCsv {
  data: string[][];
  quoteError?: Papa.ParseError;
}

function parseText(text: string, options: Pick<Papa.ParseConfig, 'fastMode'> = {}): ParsedCsv {
  // A file edited on two systems mixes line ends.
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').trimEnd(), {
    // The comma is the default. As a candidate, decimal commas would outscore the real separator.
    delimitersToGuess: [';', '\t'],
    // Excel does not count a `sep=;` line as a row.
    comments: 'sep=',
    preview: MAX_LINE_COUNT + 1,
    ...options,
  });
  assertLimit('line count', data.length, MAX_LINE_COUNT);
  assertSheetLimits([{ data }]);
  return { data, quoteError: errors.find((error) => error.type === 'Quotes') };
}

function parseCsv(bytes: Buffer): ParsedCsv {
  // The default `maxBytes` misses a first accent that comes late in a large file.
  const text = iconv.decode(
    bytes,
    String(chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length }).encoding),
  );
  const result = parseText(text);
  if (!result.quoteError) return result;

  // BBVA and Santander quote no cell. `fastMode` reads every quotation mark as text.
  const literalResult = parseText(text, { fastMode: true });
  const hasQuotedCell = literalResult.data.some((cells) =>
    cells.some((cell) => QUOTED_CELL_PATTERN.test(cell)),
  );
  return hasQuotedCell ? result : literalResult;
}

serveTask(parseCsv);
