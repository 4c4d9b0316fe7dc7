import { addDays, type LocalDate } from '@workforce/domain/calendar';
import {
  requiredDocumentTypes,
  type RequiredDocumentType,
} from '@workforce/domain/employees/documents/schemas';
import { newEmployeeSchema, type EmployeeProfile } from '@workforce/domain/employees/schemas';
import { getToday } from '../../src/features/companies/repository';
import { createContract } from '../../src/features/employees/contracts/service';
import { createDocument } from '../../src/features/employees/documents/service';
import { getEmployeeProfile } from '../../src/features/employees/repository';
import { createEmployee } from '../../src/features/employees/service';
import { attachPdf, renderDemoPdf, type SeedContext } from './demoPdf';

/** The last days of the fixed contracts, in days from today. */
const CONTRACT_END_OFFSETS = [-2, 5, 12, 26, 45];
const FIXED_TERM_DAY_COUNT = 56;

const titlesByType: Record<RequiredDocumentType, string> = {
  officialId: 'Identificación oficial',
  taxIdProof: 'Constancia de situación fiscal',
  socialSecurityNumber: 'Asignación de número de seguridad social',
  proofOfAddress: 'Comprobante de domicilio',
  signedContract: 'Contrato individual de trabajo',
};

async function addDocuments(
  context: SeedContext,
  employee: EmployeeProfile,
  documentCount: number,
): Promise<void> {
  for (const type of requiredDocumentTypes.slice(0, documentCount)) {
    const { id } = await createDocument(context, employee.id, { type });
    await attachPdf(
      context,
      { entity: 'documents', id },
      await renderDemoPdf(titlesByType[type], employee.name),
    );
  }
}

async function addContract(
  context: SeedContext,
  employee: EmployeeProfile,
  end: LocalDate | null,
): Promise<void> {
  const kind = end ? 'fixed' : 'indefinite';
  const start = end ? addDays(end, 1 - FIXED_TERM_DAY_COUNT) : employee.hireDate;
  const { id } = await createContract(context, employee.id, { kind, start, end });
  const content = await renderDemoPdf(titlesByType.signedContract, employee.name);
  await attachPdf(context, { entity: 'contracts', id }, content);
}

/** A contract for every employee, and documents for the one with the demo account. */
export async function seedDocuments(
  context: SeedContext,
  employeeIds: string[],
  demoEmployeeId: string | undefined,
): Promise<void> {
  const today = await getToday(context);
  const contractEnds = CONTRACT_END_OFFSETS.map((offset) => addDays(today, offset));
  for (const [index, employeeId] of employeeIds.entries()) {
    const employee = await getEmployeeProfile(context, employeeId);
    await addContract(context, employee, contractEnds[index] ?? null);
    if (employeeId === demoEmployeeId) await addDocuments(context, employee, 4);
  }
}

/** An employee in onboarding, with two of the five documents and no identifiers. */
export async function seedNewHire(context: SeedContext): Promise<void> {
  const newHire = {
    name: 'Abril Cavazos Luna',
    hireDate: await getToday(context),
    dailyWage: '460.00',
    status: 'onboarding',
  };
  await addDocuments(context, await createEmployee(context, newEmployeeSchema.parse(newHire)), 2);
}
