import { expect, it } from 'vitest';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createCorrectionFixture, getShiftTarget } from '../../../../test/factories/corrections';
import { createEmployee, createLinkedEmployee } from '../../../../test/factories/employees';
import { queryAsUser } from '../../../../test/sql';

async function createRequest() {
  const fixture = await createCorrectionFixture();
  const shift = await fixture.addShift({ date: '2027-01-11' });
  const request = await fixture.addRequest({ ...getShiftTarget(shift), type: 'excused' });
  return { ...fixture, request, decision: { ids: [request.id], reason: 'Revisado' } };
}

it.each(['approve', 'reject'])('returns 403 for %s with attendance: write', async (action) => {
  const { company, decision } = await createRequest();
  const supervisor = await createMember(company, { attendance: 'write' });

  expect((await supervisor.post(`/correction-requests/${action}`, decision)).status).toBe(403);
});

it("returns 404 for the approval of another company's request", async () => {
  const { decision } = await createRequest();
  const { owner } = await createTestCompany();

  expect((await owner.post('/correction-requests/approve', decision)).status).toBe(404);
});

it("returns 409 for the approval of the approver's own request", async () => {
  const { company, addShift } = await createCorrectionFixture();
  const employee = await createEmployee(company);
  const approver = await createMember(
    company,
    { attendance: 'approve' },
    { employeeId: employee.id },
  );
  const shift = await addShift({ employee, date: '2027-01-11' });
  const fields = { ...getShiftTarget(shift), type: 'excused', reason: 'Cita' };
  const { body } = await approver.post('/correction-requests', fields);

  const response = await approver.post('/correction-requests/approve', { ids: [body.id] });

  expect(response).toMatchObject({ status: 409, body: { code: 'OWN_RECORD' } });
});

it('lists a request to its author, and not to a colleague', async () => {
  const { company, client } = await createRequest();
  const colleague = await createLinkedEmployee(company);

  expect((await client.get('/correction-requests')).body.items).toHaveLength(1);
  expect((await colleague.client.get('/correction-requests')).body.items).toEqual([]);
});

it("returns 404 for the withdrawal of another employee's request, also to an approver", async () => {
  const { company, request } = await createRequest();
  const { id: employeeId } = await createEmployee(company);
  const approver = await createMember(company, { attendance: 'approve' }, { employeeId });

  expect((await approver.post(`/correction-requests/${request.id}/cancel`)).status).toBe(404);
});

it('has a policy that keeps an employee from approving their request', async () => {
  const { client } = await createRequest();
  const statement = `update correction_requests set status = 'approved', decided_at = now()`;

  await expect(queryAsUser(client, statement)).rejects.toThrow(/row-level security/);
});

it('has a policy that keeps a decision from changing', async () => {
  const { company, request, sendApproval } = await createRequest();
  await sendApproval(request);
  const statement = `update correction_requests set status = 'rejected' returning id`;

  expect(await queryAsUser(company.owner, statement)).toEqual([]);
});

it('has a policy that hides a request from another company', async () => {
  const { company } = await createRequest();
  const otherCompany = await createTestCompany();
  const statement = 'select id from correction_requests';

  expect(await queryAsUser(company.owner, statement)).toHaveLength(1);
  expect(await queryAsUser(otherCompany.owner, statement)).toEqual([]);
});
