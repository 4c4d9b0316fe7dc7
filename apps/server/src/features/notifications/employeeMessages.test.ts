import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createCorrectionFixture, getShiftTarget } from '../../../test/factories/corrections';
import { createLinkedEmployee } from '../../../test/factories/employees';
import { sendLeave } from '../../../test/factories/leaves';
import {
  createEmployeeWithPhone,
  registerPhone,
  runNotificationJobs,
  saveNotificationSettings,
} from '../../../test/factories/notifications';
import { createPeriod, sendPeriodAction } from '../../../test/factories/payroll';

describe('a payslip', () => {
  it('is announced to each linked employee, with the id of their own', async () => {
    const { company, client, phone } = await createEmployeeWithPhone();
    const { client: otherClient } = await createLinkedEmployee(company);
    const otherPhone = await registerPhone(otherClient);

    await createPeriod(company, { status: 'approved' });
    await runNotificationJobs();

    for (const [owner, ownPhone] of [
      [client, phone],
      [otherClient, otherPhone],
    ]) {
      const [payslip] = (await getBody(owner.get('/payslips'))).items;
      expect(ownPhone.listMessages().map(({ data }) => data)).toEqual([
        {
          kind: 'payslip',
          userId: owner.account.user.id,
          companyId: company.id,
          payslipId: payslip.id,
        },
      ]);
    }
  });

  it('is announced on approval, and not on calculation or closing', async () => {
    const { company, phone } = await createEmployeeWithPhone();
    const period = await createPeriod(company);

    const messageCounts = [];
    for (const action of ['calculate', 'approve', 'close']) {
      await getBody(sendPeriodAction(company.owner, period, action));
      await runNotificationJobs();
      messageCounts.push(phone.listMessages().length);
    }

    expect(messageCounts).toEqual([0, 1, 1]);
  });

  it('is not announced to a user who switched it off', async () => {
    const { company, client, phone } = await createEmployeeWithPhone();
    await saveNotificationSettings(client, { disabledKinds: ['payslip'] });

    await createPeriod(company, { status: 'approved' });
    await runNotificationJobs();

    expect(phone.listMessages()).toEqual([]);
  });
});

describe('a leave request', () => {
  async function createFixture() {
    const fixture = await createEmployeeWithPhone();
    const fields = { type: 'unpaid', startDate: '2027-02-08' };
    return {
      ...fixture,
      leave: await getBody(sendLeave(fixture.client, fixture.employee, fields)),
    };
  }

  it.each([
    ['approve', undefined],
    ['reject', { reason: 'Inventario' }],
  ])('has the same text after %s, without the type of leave', async (action, body) => {
    const { company, leave, phone } = await createFixture();

    await getBody(company.owner.post(`/leaves/${leave.id}/${action}`, body));
    await runNotificationJobs();

    expect(phone.listMessages()).toMatchObject([
      {
        title: 'Tu solicitud tiene respuesta',
        body: 'Toca para verla.',
        data: { kind: 'leaveDecision' },
      },
    ]);
  });

  it('sends nothing when the employee withdraws it', async () => {
    const { client, leave, phone } = await createFixture();

    await getBody(client.post(`/leaves/${leave.id}/cancel`, {}));
    await runNotificationJobs();

    expect(phone.listMessages()).toEqual([]);
  });
});

it('announces the corrections that were decided together once', async () => {
  const { client, addShift, addRequest, sendApproval } = await createCorrectionFixture();
  const phone = await registerPhone(client);
  const requests = [];
  for (const date of ['2027-01-07', '2027-01-08']) {
    requests.push(
      await addRequest({ ...getShiftTarget(await addShift({ date })), type: 'excused' }),
    );
  }

  await getBody(sendApproval(...requests));
  await runNotificationJobs();

  expect(phone.listMessages()).toMatchObject([{ data: { kind: 'correctionDecision' } }]);
});
