import { createMember } from '@workforce/server/test/factories/companies';
import { openSection, pressButton, pressText } from './interactions';
import { renderSignedInApp } from './renderApp';

/** Signs in as Raúl Garza with `level` in attendance, and opens a list from the approvals hub. */
export async function openApprovalList(company, level, listTitle) {
  const fields = { displayName: 'Raúl Garza' };
  await renderSignedInApp(await createMember(company, { attendance: level }, fields), company);
  await openSection('Attendance');
  await pressButton(/^Approvals/);
  await pressText(listTitle);
}
