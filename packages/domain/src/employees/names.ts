export interface NameParts {
  givenNames: string;
  paternalSurname: string | null;
  maternalSurname: string | null;
}

/** Words that belong to the word after them. A CURP skips them. */
const PARTICLE_PATTERN = /^(?:DAS?|DEL?|DER|DI|EL|LAS?|LES?|LOS|MA?C|V[AO]N|Y)$/;

/** A CURP skips these when another given name follows. */
const COMMON_GIVEN_NAME_PATTERN = /^(?:MARIA|MA?\.?|JOSE|J\.?)$/;

/** Given names whose second part would otherwise be read as a surname with particles. */
const COMPOUND_GIVEN_NAME_PATTERN =
  /^(?:JOSE DE JESUS|JUAN DE DIOS|(?:MARIA|MA\.?) (?:DE (?:GUADALUPE|JESUS|LA LUZ|LA PAZ|LOS ANGELES|LOURDES)|DEL (?:CARMEN|CONSUELO|PILAR|REFUGIO|ROCIO|ROSARIO|SOCORRO)))$/;

/** Upper case without accents, and X for Ñ. */
function convertToCurpAlphabet(text: string): string {
  return text
    .toUpperCase()
    .replaceAll('Ñ', 'X')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Splits at spaces, except after a particle: "Ana de la Cruz" has the terms "Ana" and "de la Cruz". */
function splitTerms(text: string): string[] {
  const terms: string[] = [];
  let isTermOpen = false;
  for (const word of text.match(/\S+/g) ?? []) {
    terms.push(isTermOpen ? `${terms.pop()} ${word}` : word);
    const letters = convertToCurpAlphabet(word);
    // As the first word, Santa is a given name.
    const isPrefix = letters === 'SAN' || (letters === 'SANTA' && terms.length > 1);
    isTermOpen = isPrefix || PARTICLE_PATTERN.test(letters);
  }
  return terms;
}

/** The paternal surname has one term or, like "Montes de Oca", two. */
function listSurnameSplits(givenTerms: string[], surnameTerms: string[]): NameParts[] {
  return [1, 2].map((paternalTermCount) => ({
    givenNames: givenTerms.join(' '),
    paternalSurname: surnameTerms.slice(0, paternalTermCount).join(' '),
    maternalSurname: surnameTerms.slice(paternalTermCount).join(' ') || null,
  }));
}

/** The possible splits of `fullName`, the most common first. */
function listCandidates(fullName: string): NameParts[] {
  const [surnameTerms = [], givenTerms = [], ...otherSegments] = fullName
    .split(',')
    .map(splitTerms);
  if (surnameTerms.length > 0 && givenTerms.length > 0 && otherSegments.length === 0) {
    return listSurnameSplits(givenTerms, surnameTerms);
  }

  const terms = splitTerms(fullName);
  const hasOneSurname = COMPOUND_GIVEN_NAME_PATTERN.test(
    convertToCurpAlphabet(terms.slice(0, -1).join(' ')),
  );
  const surnameTermCounts = (hasOneSurname ? [1, 2] : [2, 1, 3, 4]).filter(
    (count) => count < terms.length,
  );
  return [
    ...surnameTermCounts.flatMap((count) =>
      listSurnameSplits(terms.slice(0, -count), terms.slice(-count)),
    ),
    ...surnameTermCounts.flatMap((count) =>
      listSurnameSplits(terms.slice(count), terms.slice(0, count)),
    ),
  ];
}

function listCurpWords(text: string | null): string[] {
  return convertToCurpAlphabet(text ?? 'X')
    .split(' ')
    .filter((word) => !PARTICLE_PATTERN.test(word));
}

function findInnerLetter(word: string, pattern: RegExp): string {
  return pattern.exec(word.slice(1))?.[0] ?? 'X';
}

/** 0 unless the three initials match. Each of the four inner letters that matches too adds 1. */
function scoreCurpMatch(parts: NameParts, curp: string): number {
  const [paternal = ''] = listCurpWords(parts.paternalSurname);
  const [maternal = ''] = listCurpWords(parts.maternalSurname);
  const [firstName = '', secondName = firstName] = listCurpWords(parts.givenNames);
  const words = [
    paternal,
    maternal,
    COMMON_GIVEN_NAME_PATTERN.test(firstName) ? secondName : firstName,
  ];
  if (words.map((word) => word.charAt(0)).join('') !== curp.charAt(0) + curp.slice(2, 4)) return 0;

  const innerLetters = [
    findInnerLetter(paternal, /[AEIOU]/),
    ...words.map((word) => findInnerLetter(word, /[^AEIOU]/)),
  ];
  const curpInnerLetters = curp.charAt(1) + curp.slice(13, 16);
  return 1 + innerLetters.filter((letter, index) => letter === curpInnerLetters[index]).length;
}

/**
 * Reads `fullName` as given names and two surnames, or as "Surnames, Given names". A `curp` whose
 * letters match another split selects that one, which may have the surnames first.
 */
export function splitFullName(fullName: string, curp?: string | null): NameParts {
  const candidates = listCandidates(fullName);
  const scores = candidates.map((parts) => (curp ? scoreCurpMatch(parts, curp) : 0));
  return (
    candidates[scores.indexOf(Math.max(...scores))] ?? {
      givenNames: fullName.trim(),
      paternalSurname: null,
      maternalSurname: null,
    }
  );
}
