import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { adjustShift, createAttendanceFixture } from '../../../../../test/factories/attendance';
import { createMember } from '../../../../../test/factories/companies';
import { createEmployee, validIdentifiers } from '../../../../../test/factories/employees';
import { downloadTimeRecord } from '../../../../../test/factories/timeRecords';

const MONDAY = '2027-01-11';
const { curp } = validIdentifiers;

async function createRecordedShift() {
  const { company, plant, addShift } = await createAttendanceFixture();
  const employee = await createEmployee(company, { curp, position: 'Soldadora' });
  const shift = await addShift({ date: MONDAY, start: '22:00', end: '06:00', employee });
  const times = { checkInTime: '22:00', checkOutTime: '06:00' };
  await adjustShift(company, shift, { type: 'worked', ...times, reason: 'Olvidó el teléfono' });

  async function readPages(client, fields = {}) {
    const bytes = await downloadTimeRecord(client, { plantId: plant.id, format: 'pdf', ...fields });
    const { text } = await extractText(new Uint8Array(bytes));
    return text.map((page) => page.replace(/\s+/g, ' '));
  }
  return { company, readPages };
}

it("prints a day's times, hours and adjustment", async () => {
  const { company, readPages } = await createRecordedShift();

  const [, page] = await readPages(company.owner);

  expect(page).toContain(
    'lun 11/01/2027 Planta Apodaca 22:00-06:00 22:00 · Ajuste manual 06:00 (+1) · Ajuste manual 7:00 1:00',
  );
  expect(page).toContain('Por Olivia Dueñas, el 12/01/2027 12:00. Motivo: Olvidó el teléfono');
});

it('identifies the employer and the employee on each page of a long record', async () => {
  const { company, readPages } = await createRecordedShift();

  const [, ...pages] = await readPages(company.owner, { startDate: '2026-11-01' });

  expect(pages.length).toBeGreaterThan(1);
  for (const page of pages) {
    expect(page).toContain('Aceros del Norte · RFC EKU9003173C9 · Registro patronal Y5412345108');
    expect(page).toContain(`CURP: ${curp} · Puesto: Soldadora`);
  }
});

it('omits the CURP for a supervisor, and says who can export it', async () => {
  const { company, readPages } = await createRecordedShift();

  const text = (await readPages(await createMember(company, { attendance: 'write' }))).join();

  expect(text).not.toContain(curp);
  expect(text).toContain('puede consultar Personal o Nómina');
});
