import { expect, it } from 'vitest';
import { evaluateOnboarding } from './evaluateOnboarding';

const employee = { dailyWage: '400.00', curp: 'CURP', rfc: 'RFC', nss: 'NSS', clabe: null };
const storedRecord = { fileKey: 'a.pdf', isFromPastEmployment: false };

/** With the data, and every required document other than the signed contract. */
function listMissingItems({ documents = [], contracts = [] }) {
  const otherDocuments = ['officialId', 'taxIdProof', 'socialSecurityNumber', 'proofOfAddress'].map(
    (type) => ({ ...storedRecord, type }),
  );
  return evaluateOnboarding({ employee, documents: [...otherDocuments, ...documents], contracts })
    .missingItems;
}

it('lists five documents and four fields for an empty record', () => {
  expect(evaluateOnboarding({ employee: {}, documents: [], contracts: [] }).missingItems).toEqual([
    'officialId',
    'taxIdProof',
    'socialSecurityNumber',
    'proofOfAddress',
    'signedContract',
    'dailyWage',
    'curp',
    'rfc',
    'nss',
  ]);
});

it.each([
  ['a document of that type', { documents: [{ ...storedRecord, type: 'signedContract' }] }],
  ['a contract with its file', { contracts: [storedRecord] }],
])('accepts %s as the signed contract', (_, records) => {
  expect(listMissingItems(records)).toEqual([]);
});

it.each([{ fileKey: null }, { isFromPastEmployment: true }])(
  'does not count a record with %j',
  (fields) => {
    const record = { ...storedRecord, ...fields };

    expect(
      listMissingItems({ documents: [{ ...record, type: 'signedContract' }], contracts: [record] }),
    ).toEqual(['signedContract']);
  },
);
