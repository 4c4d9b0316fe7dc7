import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createCorrectionFixture, getShiftTarget } from '../../../../test/factories/corrections';
import { readTimeRecordRows } from '../../../../test/factories/timeRecords';

async function createRequestedCorrection() {
  const fixture = await createCorrectionFixture();
  const { company, plant, addShift, addRequest } = fixture;
  const shift = await addShift({ date: '2027-01-11' });
  const times = { checkInTime: '06:00', checkOutTime: '14:00' };
  return {
    ...fixture,
    request: await addRequest({ ...getShiftTarget(shift), ...times }),
    async readNotes() {
      const [row] = await readTimeRecordRows(company.owner, { plantId: plant.id });
      return row['Ajustes y revisiones'];
    },
  };
}

const REQUEST_TEXT =
  'sí trabajó, entrada 06:00, salida 14:00. Por la persona trabajadora, el 12/01/2027 12:00. Motivo: Olvidé checar';

it('shows a correction request that waits', async () => {
  const { readNotes } = await createRequestedCorrection();

  expect(await readNotes()).toBe(`Solicitud de corrección sin resolver: ${REQUEST_TEXT}`);
});

it('shows a rejected request, with who rejected it and why', async () => {
  const { company, request, readNotes } = await createRequestedCorrection();
  const rejection = { ids: [request.id], reason: 'No aparece en cámaras' };
  await getBody(company.owner.post('/correction-requests/reject', rejection));

  expect(await readNotes()).toBe(
    `Solicitud de corrección: ${REQUEST_TEXT} | ` +
      'Solicitud rechazada. Por Olivia Dueñas, el 12/01/2027 12:00. Motivo: No aparece en cámaras',
  );
});

it('shows an approved request only as its adjustment', async () => {
  const { request, sendApproval, readNotes } = await createRequestedCorrection();
  await getBody(sendApproval(request));

  expect(await readNotes()).toMatch(/^Ajuste manual, a solicitud de la persona trabajadora[^|]*$/);
});
