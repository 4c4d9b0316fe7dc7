import { addDays, getLocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { NewCandidate, StageChange } from '@workforce/domain/recruitment/schemas';
import type { CompanyContext } from '../../src/database/context';
import { insertCandidate } from '../../src/features/recruitment/repository';
import { moveCandidate } from '../../src/features/recruitment/service';
import { generateCandidates } from '../generateCandidates';

interface DemoCandidate {
  stage: NewCandidate['stage'];
  /** The expected arrival, in days from today. */
  arrivalDayOffset?: number;
  move?: StageChange;
}

const plantCandidates: DemoCandidate[] = [
  { stage: 'applied' },
  { stage: 'applied' },
  { stage: 'applied' },
  { stage: 'applied' },
  { stage: 'screened' },
  { stage: 'screened' },
  { stage: 'screened' },
  { stage: 'interviewed' },
  { stage: 'interviewed' },
  { stage: 'offered', arrivalDayOffset: 7 },
  { stage: 'hired', arrivalDayOffset: 3 },
  { stage: 'hired', arrivalDayOffset: 0 },
  { stage: 'hired', arrivalDayOffset: -2 },
  { stage: 'hired', arrivalDayOffset: 0, move: { stage: 'arrived' } },
  { stage: 'offered', move: { stage: 'rejected', rejectReason: 'No acepta el turno nocturno' } },
];

async function seedPlantCandidates(context: CompanyContext, plant: Plant): Promise<void> {
  const today = getLocalDate(context.now, plant.timeZone);
  for (const [index, fields] of generateCandidates(plantCandidates.length, plant.name).entries()) {
    const { stage, arrivalDayOffset, move } = plantCandidates[index] ?? {};
    const { id } = await insertCandidate(context, {
      ...fields,
      stage,
      plantId: plant.id,
      expectedArrival: arrivalDayOffset === undefined ? null : addDays(today, arrivalDayOffset),
    });
    if (move) await moveCandidate(context, id, move);
  }
}

export async function seedCandidates(context: CompanyContext, plants: Plant[]): Promise<void> {
  for (const plant of plants) await seedPlantCandidates(context, plant);
}
