import { splitWords } from '../../../text';

/** A number with an optional series, such as `a0501`, after `splitWords`. */
const FOLIO_PATTERN = /\b[a-z]*0*([1-9]\d*)\b/g;
const LABELED_FOLIO_PATTERN = /\b(?:fact?|facturas?|folios?) ?(?:[a-z]{1,3} ?)?0*([1-9]\d*)\b/g;

/** The distinct numbers of three or more digits, without leading zeros. Shorter ones occur by chance. */
export function listNumbers(text: string): string[] {
  return [...new Set(text.match(/[1-9]\d{2,}/g))];
}

/** Whether `text` has a number outside `folios` that is labeled as a folio, or is as long as one. */
export function citesOtherFolio(text: string, folios: string[]): boolean {
  const folioNumbers = folios.flatMap((folio) => folio.match(/[1-9]\d*/g) ?? []);
  const normalizedText = splitWords(text).join(' ');

  function listOtherNumbers(pattern: RegExp): string[] {
    return [...normalizedText.matchAll(pattern)]
      .map(([, number = '']) => number)
      .filter((number) => !folioNumbers.includes(number));
  }

  return (
    listOtherNumbers(LABELED_FOLIO_PATTERN).length > 0 ||
    listOtherNumbers(FOLIO_PATTERN).some((number) =>
      folioNumbers.some(({ length }) => length === number.length),
    )
  );
}
