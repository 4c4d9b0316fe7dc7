import type { NewCandidate } from '@workforce/domain/recruitment/schemas';
import { generateEmployees } from './generateEmployees';

const POSITIONS = [
  'Ayudante general',
  'Auxiliar de almacén',
  'Montacarguista',
  'Soldadura',
  'Inspección de calidad',
  'Electricista',
  'Ensamble',
];

const PHONE_PREFIX = '+5281000';

/** Fictitious candidates with distinct phones. The same arguments give the same candidates. */
export function generateCandidates(candidateCount: number, seed: string): NewCandidate[] {
  return generateEmployees(candidateCount, '2026-01-01', seed).map((person, index) => ({
    name: `${person.givenNames} ${person.paternalSurname} ${person.maternalSurname}`,
    phone: PHONE_PREFIX + String(10_000 + ((index * 7919) % 90_000)),
    position: POSITIONS[index % POSITIONS.length],
  }));
}
