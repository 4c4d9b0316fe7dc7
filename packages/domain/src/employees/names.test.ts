import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitFullName } from './names';

function getParts(fullName, curp?) {
  const { givenNames, paternalSurname, maternalSurname } = splitFullName(fullName, curp);
  return [givenNames, paternalSurname, maternalSurname];
}

/** A CURP with the given first four letters and three inner consonants. */
function buildCurp(letters) {
  const [initials, consonants] = letters.split(' ');
  return `${initials}900101MNL${consonants}01`;
}

describe('splitFullName without a CURP', () => {
  it.each([
    ['Itzel', ['Itzel', null, null]],
    ['Ana Ruiz', ['Ana', 'Ruiz', null]],
    ['José  Luis Peña Ortiz', ['José Luis', 'Peña', 'Ortiz']],
    ['Héctor de la Cruz del Ángel', ['Héctor', 'de la Cruz', 'del Ángel']],
    ['MARÍA DE LOS ÁNGELES LÓPEZ DE LEÓN', ['MARÍA DE LOS ÁNGELES', 'LÓPEZ', 'DE LEÓN']],
    ['María de los Ángeles López', ['María de los Ángeles', 'López', null]],
    ['María de la Cruz López', ['María', 'de la Cruz', 'López']],
    ['Santa San Martín Ríos', ['Santa', 'San Martín', 'Ríos']],
    ['de la Cruz Pérez, Juan Pablo', ['Juan Pablo', 'de la Cruz', 'Pérez']],
    ['San Martín Ríos, Ana', ['Ana', 'San Martín', 'Ríos']],
    ['Smith,John Paul', ['John Paul', 'Smith', null]],
  ])('splits %s', (fullName, expectedParts) => {
    expect(getParts(fullName)).toEqual(expectedParts);
  });

  it('keeps every word, in order', () => {
    const word = fc.constantFrom('María', 'José', 'de', 'la', 'Luz', 'San', 'Santa', 'y', 'Ñu');
    fc.assert(
      fc.property(fc.array(word, { minLength: 1 }), (words) => {
        const parts = getParts(words.join(' ')).filter((part) => part !== null);
        expect(parts.join(' ')).toBe(words.join(' '));
      }),
    );
  });
});

describe('splitFullName with a CURP', () => {
  it.each([
    ['José Luis Pérez', 'PEXL RXS', ['José Luis', 'Pérez', null]],
    ['Juan Montes de Oca Pérez', 'MOPJ NRN', ['Juan', 'Montes de Oca', 'Pérez']],
    ['Juan Pérez Montes de Oca', 'PEMJ RNN', ['Juan', 'Pérez', 'Montes de Oca']],
    ['NÚÑEZ LÓPEZ VERÓNICA', 'NULV XPR', ['VERÓNICA', 'NÚÑEZ', 'LÓPEZ']],
    [
      'de la Cruz Soto María de los Ángeles',
      'CUSA RTN',
      ['María de los Ángeles', 'de la Cruz', 'Soto'],
    ],
    ['García González Gabriela', 'GAGG RNB', ['Gabriela', 'García', 'González']],
  ])('splits %s by the letters %s', (fullName, letters, expectedParts) => {
    expect(getParts(fullName, buildCurp(letters))).toEqual(expectedParts);
  });

  it('ignores a CURP that matches no split', () => {
    expect(getParts('Ana Ruiz Soto', buildCurp('NULV XPR'))).toEqual(['Ana', 'Ruiz', 'Soto']);
  });
});
