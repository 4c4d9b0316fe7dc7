import { getComparisonKey, normalizeCellText } from '../../spreadsheets/cells';
import { splitFullName, type NameParts } from '../names';
import type { RosterValues } from './types';

export const nameFields = ['givenNames', 'paternalSurname', 'maternalSurname'] as const;

export function joinName(parts: Partial<NameParts>): string {
  return [parts.givenNames, parts.paternalSurname, parts.maternalSurname].filter(Boolean).join(' ');
}

/** The comparison keys of a name with its given names first, and with its surnames first. */
export function getNameKeys({
  givenNames = '',
  paternalSurname,
  maternalSurname,
}: Partial<NameParts>): [string, string] {
  const givenKey = getComparisonKey(givenNames);
  const surnameKey = getComparisonKey(joinName({ paternalSurname, maternalSurname }));
  return [givenKey + surnameKey, surnameKey + givenKey];
}

/** Whether inferred parts spell the saved name, its first words, or its surnames-first form. */
export function isSavedName(parts: Partial<NameParts>, savedParts: NameParts): boolean {
  return (
    `${normalizeCellText(joinName(savedParts))} `.startsWith(`${joinName(parts)} `) ||
    getNameKeys(parts)[0] === getNameKeys(savedParts)[1]
  );
}

/** For a file that has the full name beside the surname columns. */
function removeSurnames(fullName: string, surnames: string): string {
  const words = fullName.split(/,? /);
  const wordCount = surnames.split(' ').length;
  if (words.length <= wordCount) return fullName;

  const surnameKey = getComparisonKey(surnames);
  if (getComparisonKey(words.slice(-wordCount).join()) === surnameKey) {
    return words.slice(0, -wordCount).join(' ');
  }
  const startsWithSurnames = getComparisonKey(words.slice(0, wordCount).join()) === surnameKey;
  return startsWithSurnames ? words.slice(wordCount).join(' ') : fullName;
}

/** Reads one, two or three name columns as given names and two surnames. */
export function resolveRowName(
  { name, givenNames, paternalSurname, maternalSurname, curp }: RosterValues,
  hasSurnameColumn: { paternal: boolean; maternal: boolean },
): Partial<NameParts> {
  const surnames = joinName({ paternalSurname, maternalSurname });
  if (!surnames) {
    const fullName = hasSurnameColumn.paternal ? name : (name ?? givenNames);
    return fullName ? splitFullName(fullName, curp) : { givenNames };
  }

  // With one surname, `Juan Martín` may be the given names of a Mr. Martín.
  const mayIncludeSurnames = givenNames === undefined || surnames.includes(' ');
  const nameText = givenNames ?? name ?? '';
  const resolvedGivenNames = mayIncludeSurnames ? removeSurnames(nameText, surnames) : nameText;
  if (resolvedGivenNames && !hasSurnameColumn.maternal) {
    return splitFullName(`${surnames}, ${resolvedGivenNames}`, curp);
  }
  return { givenNames: resolvedGivenNames, paternalSurname, maternalSurname };
}
