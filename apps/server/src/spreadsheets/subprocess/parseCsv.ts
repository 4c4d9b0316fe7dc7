import Papa from 'papaparse';
import { decodeText } from '../../decodeText';
import { assertLimit, assertSheetLimits } from './limits';
import { serveTask } from './serveTask';

/** A cell that starts with a quotation mark, unless it is text such as `"EL SOL" SA`. */
const QUOTED_CELL_PATTERN = /^"(?![^"]+"[^"])/;

export interface CsvInput {
  bytes: Buffer;
  /** Empty lines too. */
  maxLineCount: number;
}

export interface ParsedCsv {
  data: string[][];
  quoteError?: Papa.ParseError;
}

function parseText(
  text: string,
  maxLineCount: number,
  options: Pick<Papa.ParseConfig, 'fastMode'> = {},
): ParsedCsv {
  // A file edited on two systems mixes line ends.
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').trimEnd(), {
    // The comma is the default. As a candidate, decimal commas would outscore the real separator.
    delimitersToGuess: [';', '\t'],
    // Excel does not count a `sep=;` line as a row.
    comments: 'sep=',
    preview: maxLineCount + 1,
    ...options,
  });
  assertLimit('line count', data.length, maxLineCount);
  assertSheetLimits([{ data }]);
  return { data, quoteError: errors.find((error) => error.type === 'Quotes') };
}

function parseCsv({ bytes, maxLineCount }: CsvInput): ParsedCsv {
  const text = decodeText(bytes);
  const result = parseText(text, maxLineCount);
  if (!result.quoteError) return result;

  // BBVA and Santander quote no cell. `fastMode` reads every quotation mark as text.
  const literalResult = parseText(text, maxLineCount, { fastMode: true });
  const hasQuotedCell = literalResult.data.some((cells) =>
    cells.some((cell) => QUOTED_CELL_PATTERN.test(cell)),
  );
  return hasQuotedCell ? result : literalResult;
}

serveTask(parseCsv);
