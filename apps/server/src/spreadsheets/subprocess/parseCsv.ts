import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { assertLimit, assertSheetLimits } from './limits';
import { serveTask } from './serveTask';

const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];
/** Empty lines too. */
const MAX_LINE_COUNT = 100_000;

export interface ParsedCsv {
  data: string[][];
  quoteError?: Papa.ParseError;
}

function parseCsv(bytes: Buffer): ParsedCsv {
  // The default `maxBytes` misses a first accent that comes late in a large file.
  const text = iconv.decode(
    bytes,
    String(chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length }).encoding),
  );

  // A file edited on two systems mixes line ends.
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').trimEnd(), {
    // The comma is the default. As a candidate, decimal commas would outscore the real separator.
    delimitersToGuess: [';', '\t'],
    // Excel does not count a `sep=;` line as a row.
    comments: 'sep=',
    preview: MAX_LINE_COUNT + 1,
  });
  assertLimit('line count', data.length, MAX_LINE_COUNT);
  assertSheetLimits([{ data }]);
  return { data, quoteError: errors.find((error) => error.type === 'Quotes') };
}

serveTask(parseCsv);
