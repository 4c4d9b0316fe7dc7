import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { CompanyContext } from '../../src/database/context';

export async function seedCandidates(context: CompanyContext, plants: Plant[]): Promise<void> {
  void [context, plants];
}
