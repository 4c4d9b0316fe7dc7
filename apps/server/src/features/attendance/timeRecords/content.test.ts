import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { adjustShift, createAttendanceFixture } from '../../../../test/factories/attendance';
import { createEmployee, validIdentifiers } from '../../../../test/factories/employees';
import { downloadTimeRecord, readTimeRecordRows } from '../../../../test/factories/timeRecords';
import { queryAsUser } from '../../../../test/sql';
import { testServer } from '../../../../test/testServer';

const MONDAY = '2027-01-11';

async function readRow({ company, plant }, fields = {}) {
  return (await readTimeRecordRows(company.owner, { plantId: plant.id, ...fields }))[0];
}

/** Uploads it at the instant `at`, so that it is not flagged as late. */
function checkIn({ addCheckIn }, kind, at, fields = {}) {
  testServer.clock.setTime(new Date(at).toISOString());
  return addCheckIn({ kind, at, ...fields });
}

async function workMonday(fixture, start, end) {
  await checkIn(fixture, 'in', `${MONDAY}T${start}:00-06:00`);
  await checkIn(fixture, 'out', `${MONDAY}T${end}:00-06:00`);
}

it("has the law's fields, with a night shift on its first date and in the plant's time", async () => {
  const fixture = await createAttendanceFixture({ timeZone: 'America/Tijuana' });
  const { curp } = validIdentifiers;
  await fixture.company.owner.patch(`/employees/${fixture.employee.id}`, {
    curp,
    position: 'Soldadora',
  });
  const breaks = [{ start: '02:00', minutes: 30, isPaid: true }];
  await fixture.addShift({ date: MONDAY, start: '22:00', end: '06:00', breaks });
  await checkIn(fixture, 'in', `${MONDAY}T22:20:00-08:00`);
  await checkIn(fixture, 'out', '2027-01-12T06:05:00-08:00');

  expect(await readRow(fixture)).toEqual({
    Patrón: 'Aceros del Norte',
    'RFC del patrón': 'EKU9003173C9',
    'Registro patronal': 'Y5412345108',
    'Número de empleado': fixture.employee.employeeNumber,
    Nombre: 'Sofía Treviño Salazar',
    CURP: curp,
    Puesto: 'Soldadora',
    Fecha: MONDAY,
    Planta: 'Planta Apodaca',
    Turno: '22:00-06:00',
    Entrada: '2027-01-11 22:20',
    'Origen de la entrada': 'Teléfono',
    Salida: '2027-01-12 06:05',
    'Origen de la salida': 'Teléfono',
    'Descansos programados': '02:00 (30 min)',
    'Tiempo de descanso': '0:30',
    // 7:40 from 22:20 to 06:00, of which a night workday has 7:00.
    'Horas ordinarias': '7:00',
    'Horas extraordinarias': '0:40',
    'Tiempo no autorizado': '0:00',
    Resultado: 'Laborado',
    Incidencias: 'Retardo',
    'Checadas originales': '',
    'Ajustes y revisiones': '',
  });
});

it.each([
  ['rollCall', 'Pase de lista de Olivia Dueñas'],
  ['timeClock', 'Reloj checador'],
])('names the source %s', async (source, expectedText) => {
  const fixture = await createAttendanceFixture();
  const { company, employee, plant } = fixture;
  await fixture.addShift({ date: MONDAY });
  const record = { employeeId: employee.id, plantId: plant.id, kind: 'in', at: `${MONDAY}T12:00Z` };
  await queryAsUser(company.owner, 'select record_check_ins($1, $2, $3)', [
    company.id,
    source,
    JSON.stringify([record]),
  ]);

  expect((await readRow(fixture))['Origen de la entrada']).toBe(expectedText);
});

it('shows the original check-ins beside each adjustment, with its author and reason', async () => {
  const fixture = await createAttendanceFixture();
  const shift = await fixture.addShift({ date: MONDAY });
  await workMonday(fixture, '06:40', '14:02');
  await adjustShift(fixture.company, shift, { type: 'absent', reason: 'Error de captura' });
  const adjustment = { type: 'worked', checkInTime: '06:00', reason: 'Falló el transporte' };
  await adjustShift(fixture.company, shift, adjustment);

  expect(await readRow(fixture)).toMatchObject({
    Entrada: '2027-01-11 06:00',
    'Origen de la entrada': 'Ajuste manual',
    'Origen de la salida': 'Teléfono',
    'Checadas originales':
      'Entrada 11/01/2027 06:40 (Teléfono) | Salida 11/01/2027 14:02 (Teléfono)',
    'Ajustes y revisiones':
      'Ajuste manual sustituido: falta injustificada. Por Olivia Dueñas, el 11/01/2027 14:02. Motivo: Error de captura | ' +
      'Ajuste manual: sí trabajó, entrada 06:00. Por Olivia Dueñas, el 11/01/2027 14:02. Motivo: Falló el transporte',
  });
});

it('shows an adjustment of a day without a shift', async () => {
  const fixture = await createAttendanceFixture();
  const { company, employee, plant } = fixture;
  await queryAsUser(
    company.owner,
    `insert into attendance_adjustments
       (company_id, employee_id, plant_id, date, type, check_in_at, check_out_at, reason)
     values ($1, $2, $3, $4, 'worked', $5, $6, 'Sin teléfono')`,
    [company.id, employee.id, plant.id, MONDAY, `${MONDAY}T14:00Z`, `${MONDAY}T18:00Z`],
  );

  expect(await readRow(fixture)).toMatchObject({
    'Horas ordinarias': '4:00',
    'Origen de la salida': 'Ajuste manual',
    'Ajustes y revisiones': expect.stringMatching(/entrada 08:00, salida 12:00.*Sin teléfono/),
  });
});

it('shows a mock location that does not count', async () => {
  const fixture = await createAttendanceFixture();
  await fixture.addShift({ date: MONDAY });
  await checkIn(fixture, 'in', `${MONDAY}T05:55:00-06:00`, { isMocked: true });

  expect(await readRow(fixture)).toMatchObject({
    Entrada: '',
    'Checadas originales': expect.stringMatching(/05:55.*ubicación simulada.*no cuenta/),
  });
});

it("shows a check-in's review with its author and reason", async () => {
  const fixture = await createAttendanceFixture();
  await fixture.addShift({ date: MONDAY });
  const { id } = await checkIn(fixture, 'in', `${MONDAY}T05:55:00-06:00`, { isMocked: true });
  await getBody(fixture.company.owner.post(`/check-ins/${id}/accept`, { reason: 'La vi llegar' }));

  expect((await readRow(fixture))['Ajustes y revisiones']).toMatch(
    /^Checada aceptada: Entrada 11\/01\/2027 05:55\. Por Olivia Dueñas.*La vi llegar$/,
  );
});

it('lists the check-ins between the first and the last', async () => {
  const fixture = await createAttendanceFixture();
  await fixture.addShift({ date: MONDAY });
  await workMonday(fixture, '06:00', '10:00');
  await workMonday(fixture, '10:45', '14:00');

  expect(await readRow(fixture)).toMatchObject({
    'Tiempo de descanso': '0:45',
    'Checadas originales': expect.stringMatching(/06:00.*10:00.*10:45.*14:00/),
  });
});

it('keeps time that awaits approval out of the overtime', async () => {
  const fixture = await createAttendanceFixture();
  await fixture.addShift({ date: MONDAY });
  await workMonday(fixture, '06:00', '15:30');

  expect(await readRow(fixture)).toMatchObject({
    'Horas extraordinarias': '0:00',
    'Tiempo no autorizado': '1:30',
    Incidencias: 'Tiempo por autorizar',
  });
});

it('shows who approved part of the unscheduled time', async () => {
  const fixture = await createAttendanceFixture();
  const { company, employee } = fixture;
  await fixture.addShift({ date: MONDAY });
  await workMonday(fixture, '06:00', '15:30');
  await queryAsUser(
    company.owner,
    `insert into overtime_decisions (company_id, employee_id, date, proposed_minutes, approved_minutes)
     values ($1, $2, $3, 90, 60)`,
    [company.id, employee.id, MONDAY],
  );

  expect(await readRow(fixture)).toMatchObject({
    'Horas extraordinarias': '1:00',
    'Tiempo no autorizado': '0:30',
    'Ajustes y revisiones': expect.stringContaining('1:00 de 1:30 h. Por Olivia Dueñas'),
  });
});

it("keeps the day's local time when the clocks change", async () => {
  const fixture = await createAttendanceFixture({ timeZone: 'America/Ciudad_Juarez' });
  const date = '2027-03-13';
  await fixture.addShift({ date, start: '22:00', end: '05:00' });
  await checkIn(fixture, 'in', `${date}T22:00:00-07:00`);
  await checkIn(fixture, 'out', '2027-03-14T05:00:00-06:00');

  expect(await readRow(fixture, { startDate: date, endDate: date })).toMatchObject({
    Salida: '2027-03-14 05:00',
    'Horas ordinarias': '6:00',
  });
});

it('escapes text that Excel would take for a formula', async () => {
  const fixture = await createAttendanceFixture({ name: '@Planta' });
  const employee = await createEmployee(fixture.company, { position: '=1+1' });
  await fixture.addShift({ date: MONDAY, employee });

  expect(await readRow(fixture)).toMatchObject({ Planta: "'@Planta", Puesto: "'=1+1" });
});

it('starts with the byte order mark, by which Excel detects UTF-8', async () => {
  const { company, employee } = await createAttendanceFixture();

  const bytes = await downloadTimeRecord(company.owner, { employeeId: employee.id });

  expect(bytes.toString()).toMatch(/^\ufeffPatrón,/);
});
