import { requiredDocumentTypes } from '@workforce/domain/employees/documents/schemas';
import { getBody } from '../client';
import { sampleFiles, uploadFile } from './files';

async function createRecord(company, employee, entity, { content, ...fields }) {
  const record = await getBody(company.owner.post(`/employees/${employee.id}/${entity}`, fields));
  const path = `/${entity}/${record.id}`;
  const fileFields = content && (await getBody(uploadFile(company.owner, path, content)));
  return { ...record, ...fileFields, path };
}

/** An ID with a PDF. With `content: null` its file is missing. */
export function createDocument(company, employee, fields = {}) {
  const defaults = { type: 'officialId', content: sampleFiles.pdf };
  return createRecord(company, employee, 'documents', { ...defaults, ...fields });
}

/** Indefinite, or fixed if `fields` has an `end`. It has a file only if `fields` has `content`. */
export function createContract(company, employee, fields = {}) {
  const defaults = { kind: fields.end ? 'fixed' : 'indefinite', start: '2026-06-01' };
  return createRecord(company, employee, 'contracts', { ...defaults, ...fields });
}

export async function createRequiredDocuments(company, employee, { omittedType = undefined } = {}) {
  for (const type of requiredDocumentTypes) {
    if (type !== omittedType) await createDocument(company, employee, { type });
  }
}
