import { addDays, type LocalDate } from '@workforce/domain/calendar';
import { calculateCheckDigit, type IdentifierKind } from '@workforce/domain/identifiers';
import { Random } from 'random';

const GIVEN_NAMES =
  'Adrián,Alejandra,Ana Sofía,Ángel,Araceli,Brenda,Carlos,César,Daniela,Diego,Érika,Fernanda,Gerardo,Guadalupe,Héctor,Itzel,Jesús,José Luis,Juan Pablo,Karla,Leticia,Lucía,María Elena,Miguel,Nayeli,Óscar,Paola,Raúl,Rocío,Rubén,Teresa,Víctor'.split(
    ',',
  );
const SURNAMES =
  'Aguilar,Álvarez,Cantú,Castañeda,Chávez,de León,del Río,Domínguez,Elizondo,Flores,García,Garza,González,Gutiérrez,Hernández,Ibarra,Jiménez,López,Martínez,Medina,Muñoz,Núñez,Ortiz,Peña,Ramírez,Reyes,Salinas,Sánchez,Torres,Treviño,Vázquez,Zúñiga'.split(
    ',',
  );
const DAILY_WAGES = [
  '385.00',
  '400.00',
  '425.50',
  '450.00',
  '468.75',
  '520.00',
  '610.00',
  '780.00',
  '1250.00',
];

export interface GeneratedEmployee {
  employeeNumber: string;
  givenNames: string;
  paternalSurname: string;
  maternalSurname: string;
  curp: string;
  rfc: string;
  nss: string;
  dailyWage: string;
  hireDate: LocalDate;
  clabe: string;
}

function appendCheckDigit(kind: IdentifierKind, payload: string): string {
  return payload + calculateCheckDigit(kind, payload);
}

function generateEmployee(
  random: Random,
  index: number,
  latestHireDate: LocalDate,
): GeneratedEmployee {
  function chooseValue(values: string[]): string {
    return random.choice(values) ?? '';
  }

  // The birth date and one letter follow from `index`, which keeps CURP and RFC unique.
  const birthDate = addDays('1970-01-01', (index * 7919) % 10_000)
    .replaceAll('-', '')
    .slice(2);
  const initials = `GAM${String.fromCharCode(65 + Math.floor(index / 10_000))}`;
  return {
    employeeNumber: String(1001 + index),
    givenNames: chooseValue(GIVEN_NAMES),
    paternalSurname: chooseValue(SURNAMES),
    maternalSurname: chooseValue(SURNAMES),
    curp: appendCheckDigit('curp', `${initials}${birthDate}HNLRRS0`),
    rfc: appendCheckDigit('rfc', `${initials}${birthDate}K4`),
    nss: appendCheckDigit('nss', String(4_310_000_000 + index)),
    dailyWage: chooseValue(DAILY_WAGES),
    hireDate: addDays(latestHireDate, -random.int(0, 3000)),
    clabe: appendCheckDigit('clabe', `012580${random.int(10_000_000_000, 99_999_999_999)}`),
  };
}

/** Fictitious employees with valid check digits. The same arguments give the same employees. */
export function generateEmployees(
  employeeCount: number,
  latestHireDate: LocalDate,
  seed: string,
): GeneratedEmployee[] {
  const random = new Random(seed);
  return Array.from({ length: employeeCount }, (_, index) =>
    generateEmployee(random, index, latestHireDate),
  );
}
