import { generateBbvaStatement } from '../../dev/generateStatement';
import { getBody } from '../client';
import { createLines } from './statementFiles';

export function sendStatement(client, bankAccount, content, query = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]));
  return client.post(
    `/bank-accounts/${bankAccount.id}/statement-imports?${new URLSearchParams(query)}`,
    form,
  );
}

export function importStatement(company, bankAccount, content, query = {}) {
  return getBody(sendStatement(company.owner, bankAccount, content, query));
}

export async function fetchLines(company, bankAccount, status = 'pending') {
  const path = `/bank-accounts/${bankAccount.id}/statement-lines?status=${status}`;
  return (await getBody(company.owner.get(path))).items;
}

/** Imports the `entries` of `createLines`, and returns the account's pending lines. */
export async function importLines(company, bankAccount, entries) {
  const lines = createLines(entries, bankAccount.openingBalance);
  await importStatement(company, bankAccount, generateBbvaStatement(lines));
  return fetchLines(company, bankAccount);
}

export function fetchReconciliation(company, bankAccount) {
  return getBody(company.owner.get(`/bank-accounts/${bankAccount.id}/reconciliation`));
}

/** `action` is `ignore` or `undo`. */
export function sendLineAction(client, line, action) {
  return client.post(`/statement-lines/${line.id}/${action}`);
}

export function sendConfirmation(client, line, match = line.suggestion.match) {
  return client.post(`/statement-lines/${line.id}/confirm`, match);
}

/** `match` defaults to the line's suggestion. */
export function confirmLine(company, line, match = undefined) {
  return getBody(sendConfirmation(company.owner, line, match));
}
