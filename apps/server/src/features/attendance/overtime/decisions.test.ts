import { describe, expect, it } from 'vitest';
import { adjustShift } from '../../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createDecision, createOvertimeFixture } from '../../../../test/factories/overtime';

const DATE = '2027-01-11';

/** One pending proposal of 120 minutes. */
async function createProposalFixture() {
  const fixture = await createOvertimeFixture();
  const shift = await fixture.addWorkedShift(DATE, '16:00');
  const [proposal] = await fixture.listProposals();
  const adjustCheckOut = (checkOutTime) =>
    adjustShift(fixture.company, shift, { type: 'worked', checkInTime: '06:00', checkOutTime });
  return { ...fixture, proposal, adjustCheckOut };
}

describe('POST /overtime-decisions', () => {
  it.each([
    [120, 'approved'],
    [45, 'approved'],
    [0, 'rejected'],
  ])('counts %i approved minutes of 120 as overtime', async (approvedMinutes, status) => {
    const { proposal, decide, getDay } = await createProposalFixture();

    await decide([createDecision(proposal, approvedMinutes)], 'Inventario');

    expect(await getDay(DATE)).toMatchObject({
      overtimeMinutes: approvedMinutes,
      proposal: { status },
    });
  });

  it('moves many proposals to the decided list, with their author', async () => {
    const { addWorkedShift, decide, listProposals } = await createProposalFixture();
    await addWorkedShift('2027-01-08', '15:00');

    await decide((await listProposals()).map((proposal) => createDecision(proposal)));

    expect(await listProposals()).toEqual([]);
    expect(await listProposals('status=decided')).toMatchObject([
      { approvedMinutes: 120, decisions: [{ authorName: 'Olivia Dueñas', reason: null }] },
      { approvedMinutes: 60 },
    ]);
  });

  it('saves a concurrent repeat once', async () => {
    const { proposal, decide, listProposals } = await createProposalFixture();

    await Promise.all([1, 2, 3].map(() => decide([createDecision(proposal)])));

    expect((await listProposals('status=decided'))[0].decisions).toHaveLength(1);
  });

  it('applies the latest decision, and keeps the earlier one', async () => {
    const { proposal, decide, listProposals } = await createProposalFixture();
    await decide([createDecision(proposal)]);

    await decide([createDecision(proposal, 0)], 'Esperaba el transporte');

    expect(await listProposals('status=decided')).toMatchObject([
      { status: 'rejected', decisions: [{ approvedMinutes: 0 }, { approvedMinutes: 120 }] },
    ]);
  });

  it.each([
    ['17:00', 180],
    ['14:00', 0],
  ])('saves nothing if a check-out has changed to %s', async (checkOutTime, minutes) => {
    const { employee, addWorkedShift, adjustCheckOut, decide, listProposals } =
      await createProposalFixture();
    await addWorkedShift('2027-01-08', '15:00');
    const decisions = (await listProposals()).map((proposal) => createDecision(proposal));
    await adjustCheckOut(checkOutTime);

    const response = await decide(decisions);

    const parameters = { employeeName: employee.name, date: DATE, minutes };
    expect(response).toMatchObject({ status: 409, body: { code: 'PROPOSAL_CHANGED', parameters } });
    expect(await listProposals('status=decided')).toEqual([]);
  });

  it('needs a new decision for time that is added later', async () => {
    const { proposal, adjustCheckOut, decide, listProposals } = await createProposalFixture();
    await decide([createDecision(proposal)]);

    await adjustCheckOut('17:00');

    expect(await listProposals()).toMatchObject([{ minutes: 180, approvedMinutes: 120 }]);
  });

  it.each([
    ['fewer minutes without a reason', [60], 'reason'],
    ['more minutes than proposed', [121], 'proposals.0.approvedMinutes'],
    ['one day twice', [120, 120], 'proposals'],
    ['no proposal', [], 'proposals'],
  ])('returns 422 for %s', async (_, approvedMinutes, field) => {
    const { proposal, decide } = await createProposalFixture();

    const response = await decide(approvedMinutes.map((value) => createDecision(proposal, value)));

    expect(response).toMatchObject({ status: 422, body: { errors: { [field]: {} } } });
  });

  it('returns 403 below attendance: approve', async () => {
    const { company, proposal } = await createProposalFixture();
    const supervisor = await createMember(company, { attendance: 'write' });

    const proposals = [createDecision(proposal)];

    expect((await supervisor.post('/overtime-decisions', { proposals })).status).toBe(403);
  });

  it("returns 409 for the approver's own hours", async () => {
    const { company, client, proposal } = await createProposalFixture();
    await company.owner.patch(`/members/${client.account.user.id}`, {
      accessLevels: { attendance: 'approve' },
    });

    const response = await client.post('/overtime-decisions', {
      proposals: [createDecision(proposal)],
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'OWN_RECORD' } });
  });

  it("returns 404 for another company's employee", async () => {
    const { proposal } = await createProposalFixture();
    const { owner } = await createTestCompany();

    const proposals = [createDecision(proposal)];

    expect((await owner.post('/overtime-decisions', { proposals })).status).toBe(404);
  });
});
