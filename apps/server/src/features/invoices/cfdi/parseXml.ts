import { InvoiceFileError } from '@workforce/domain/invoices/cfdi/errors';
import { DOMParser, type Element } from '@xmldom/xmldom';
import { decodeText } from '../../../decodeText';

/** Tags, attributes and entity references. An invoice of 10,000 lines has about 190,000. */
export const MAX_MARKUP_COUNT = 200_000;
export const MAX_NESTING_DEPTH = 50;

/** A comment, CDATA section or processing instruction, whose content is skipped; or a tag. */
const MARKUP_PATTERN =
  /<!--.*?(?:-->|$)|<!\[CDATA\[.*?(?:]]>|$)|<\?.*?(?:\?>|$)|<!DOCTYPE|<[^<>=]*(?:=\s*(?:"[^<"]*"|'[^<']*')[^<>=]*)*>/gs;

function assertMarkupCount(text: string): void {
  const markupStartPattern = /[<=&]/g;
  for (let count = 1; markupStartPattern.test(text); count++) {
    if (count > MAX_MARKUP_COUNT) {
      const detail = `the count of tags and attributes exceeds ${MAX_MARKUP_COUNT}`;
      throw new InvoiceFileError('XML_TOO_COMPLEX', detail);
    }
  }
}

/** xmldom has no limits, and its time is quadratic in the depth of namespace declarations. */
function assertXmlLimits(text: string): void {
  assertMarkupCount(text);

  let depth = 0;
  for (const [markup] of text.matchAll(MARKUP_PATTERN)) {
    if (markup === '<!DOCTYPE') throw new InvoiceFileError('XML_HAS_DOCTYPE', 'has a DOCTYPE');
    if (/^<[!?]/.test(markup) || markup.endsWith('/>')) continue;

    depth += markup.startsWith('</') ? -1 : 1;
    if (depth < 0) throw new InvoiceFileError('MALFORMED_XML', 'an end tag has no start tag');
    if (depth > MAX_NESTING_DEPTH) {
      throw new InvoiceFileError('XML_TOO_DEEP', `nesting exceeds ${MAX_NESTING_DEPTH} levels`);
    }
  }
}

const xmlParser = new DOMParser({
  locator: false,
  // xmldom's other warnings are malformed attributes. U+FFFD is valid, and occurs in stamped files.
  onError(_level, message) {
    if (!message.startsWith('Unicode replacement character')) throw new Error('parsing stopped');
  },
});

/** Returns the root element, or throws an `InvoiceFileError`. */
export function parseXml(bytes: Buffer): Element {
  if (bytes.length === 0) throw new InvoiceFileError('XML_IS_EMPTY', 'the file has 0 bytes');
  try {
    const text = decodeText(bytes).trim();
    assertXmlLimits(text);
    return xmlParser.parseFromString(text, 'text/xml').documentElement as Element;
  } catch (error) {
    if (error instanceof InvoiceFileError) throw error;
    throw new InvoiceFileError('MALFORMED_XML', (error as Error).message);
  }
}
