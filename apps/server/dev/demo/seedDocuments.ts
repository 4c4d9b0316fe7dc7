import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { addDays, type LocalDate } from '@workforce/domain/calendar';
import {
  requiredDocumentTypes,
  type RequiredDocumentType,
} from '@workforce/domain/employees/documents/schemas';
import { newEmployeeSchema, type EmployeeProfile } from '@workforce/domain/employees/schemas';
import { mimeTypesByExtension, type UploadTarget } from '@workforce/domain/files/schemas';
import PDFDocument from 'pdfkit';
import type { CompanyContext } from '../../src/database/context';
import { getToday } from '../../src/features/companies/repository';
import { createContract } from '../../src/features/employees/contracts/service';
import { createDocument } from '../../src/features/employees/documents/service';
import { getEmployeeProfile } from '../../src/features/employees/repository';
import { createEmployee } from '../../src/features/employees/service';
import { updateRecordFile } from '../../src/features/files/repository';
import { saveFile } from '../../src/features/files/service';
import type { Services } from '../../src/services';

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

interface SeedContext extends CompanyContext {
  services: Services;
}

function renderDemoPdf(type: RequiredDocumentType, employee: EmployeeProfile): Promise<Buffer> {
  const document = new PDFDocument({ size: 'LETTER' });
  document.fontSize(26).text(titlesByType[type]).moveDown();
  document.fontSize(18).text(employee.name).moveDown();
  document.fontSize(14).text('Documento de demostración, sin validez oficial.').end();
  return buffer(document);
}

async function attachPdf(
  context: SeedContext,
  record: Pick<UploadTarget, 'entity' | 'id'>,
  content: Buffer,
): Promise<void> {
  const target = { ...record, companyId: context.companyId };
  const file = { ...target, id: randomUUID(), extension: 'pdf' } as const;
  const fileKey = await saveFile(context.services, file, content);
  await updateRecordFile(context, target, { fileKey, mime: mimeTypesByExtension.pdf });
}

async function addDocuments(
  context: SeedContext,
  employee: EmployeeProfile,
  documentCount: number,
): Promise<void> {
  for (const type of requiredDocumentTypes.slice(0, documentCount)) {
    const { id } = await createDocument(context, employee.id, { type });
    await attachPdf(context, { entity: 'documents', id }, await renderDemoPdf(type, employee));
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
  const content = await renderDemoPdf('signedContract', employee);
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
