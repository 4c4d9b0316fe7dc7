import { describe, expect, it } from 'vitest';
import { createEmployee, terminateEmployee } from '../../../../test/factories/employees';
import { createClockFile, createClockFixture } from '../../../../test/factories/timeClocks';
import { testServer } from '../../../../test/testServer';

const TIMES = ['2027-01-11 05:55:12', '2027-01-11 14:02:41'];

describe('a time-clock import', () => {
  it('previews a file without saving it', async () => {
    const { importTimes, listItems } = await createClockFixture();

    const report = await importTimes(TIMES, { dryRun: true });

    expect(report).toMatchObject({
      importId: null,
      layout: 'zktecoUsb',
      newRange: { startDate: '2027-01-11', endDate: '2027-01-11' },
      newCount: 2,
      unscheduledCount: 2,
    });
    expect(await listItems('/check-ins')).toEqual([]);
  });

  it('resolves the absent alert of a past shift', async () => {
    const { addShift, importTimes, listItems } = await createClockFixture();
    await addShift({ date: '2027-01-11' });
    expect(await listItems('/alerts?status=open')).toMatchObject([{ type: 'absent' }]);

    await importTimes(TIMES);

    expect(await listItems('/alerts?status=open')).toEqual([]);
  });

  it('lists who imported how many punches, and not a repeat', async () => {
    const { importTimes, listItems } = await createClockFixture();
    await importTimes(TIMES);

    const report = await importTimes(TIMES);

    expect(report).toMatchObject({ importId: null, newCount: 0, duplicateCount: 2 });
    expect(await listItems('/time-clock-imports')).toMatchObject([
      { authorName: 'Olivia Dueñas', plantName: 'Planta Apodaca', newCount: 2 },
    ]);
  });

  it('adds nothing from a copy whose seconds Excel dropped', async () => {
    const { importTimes } = await createClockFixture();
    await importTimes(TIMES);

    expect(await importTimes(['2027-01-11 05:55', '2027-01-11 14:02'])).toMatchObject({
      newCount: 0,
    });
  });

  it('adds a file once when it is sent twice at once', async () => {
    const { importTimes, listItems } = await createClockFixture();

    const reports = await Promise.all([importTimes(TIMES), importTimes(TIMES)]);

    expect(reports.map(({ newCount }) => newCount).sort()).toEqual([0, 2]);
    expect(await listItems('/check-ins')).toHaveLength(2);
  });

  it('saves no row of a file with an error', async () => {
    const { employee, sendFile, listItems } = await createClockFixture();

    const response = await sendFile(
      createClockFile(employee.employeeNumber, [...TIMES, '2027-02-30 06:00']),
    );

    expect(response.body.errors).toMatchObject({
      'row 3, column B': { code: 'UNREADABLE_TIMESTAMP' },
    });
    expect(await listItems('/check-ins')).toEqual([]);
  });

  it.each([
    ['2027-03-13', '2027-03-14', 6],
    ['2027-11-06', '2027-11-07', 8],
  ])(
    'counts 22:00 to 05:00 in Ciudad Juárez from %s to %s as %s hours',
    async (date, nextDate, hours) => {
      const { addShift, importTimes, listDays } = await createClockFixture({
        timeZone: 'America/Ciudad_Juarez',
      });
      await addShift({ date, start: '22:00', end: '05:00' });
      testServer.clock.setTime(`${nextDate}T20:00:00Z`);

      await importTimes([`${date} 22:00`, `${nextDate} 05:00`]);

      const [day] = await listDays(date);
      expect(day.ordinaryMinutes + day.overtimeMinutes).toBe(hours * 60);
    },
  );

  it('counts a shift that has only an exit', async () => {
    const { addShift, importTimes } = await createClockFixture();
    await addShift({ date: '2027-01-11' });

    expect(await importTimes(['2027-01-11 14:02'])).toMatchObject({ missingEntryCount: 1 });
  });
});

describe('punches that are left out', () => {
  it.each([
    ['resetClock', '2000-01-01 00:03'],
    ['future', '2027-01-12 12:01'],
    ['outsideEmployment', '2026-05-31 06:00'],
  ])('are counted as %s for %s', async (reason, time) => {
    const { importTimes } = await createClockFixture();

    expect(await importTimes([time, ...TIMES])).toMatchObject({
      newCount: 2,
      skippedCounts: { [reason]: 1 },
    });
  });

  it('include those after a termination', async () => {
    const { company, employee, importTimes } = await createClockFixture();
    await terminateEmployee(company, employee, '2027-01-10');

    expect(await importTimes(TIMES)).toMatchObject({ skippedCounts: { outsideEmployment: 2 } });
  });

  it("include a visitor's with an employee's number, if otherNames is exclude", async () => {
    const { employee, importFile } = await createClockFixture();
    const file = `Person ID,Name,Time\n${employee.employeeNumber},Visita,${TIMES[0]}`;

    const report = await importFile(file, { otherNames: 'exclude' });

    expect(report).toMatchObject({ newCount: 0, skippedCounts: { otherName: 1 } });
  });

  it('include those before startDate', async () => {
    const { importTimes } = await createClockFixture();

    const report = await importTimes(['2027-01-10 06:00', ...TIMES], { startDate: '2027-01-11' });

    expect(report).toMatchObject({ newCount: 2, skippedCounts: { beforeStartDate: 1 } });
  });
});

describe('an unknown user', () => {
  it('is listed with name and count', async () => {
    const { importFile } = await createClockFixture();

    const report = await importFile(
      "Person ID,Name,Time\n'900,Visita,2027-01-11 09:00\n'900,Visita,2027-01-11 10:00",
    );

    expect(report.unknownUsers.items).toMatchObject([
      { clockUserId: '900', name: 'Visita', punchCount: 2 },
    ]);
  });

  it('is added by a repeat of the file after a link', async () => {
    const { company, employee, importFile, linkUser } = await createClockFixture();
    const otherEmployee = await createEmployee(company);
    const file = createClockFile(employee.employeeNumber, TIMES) + createClockFile('900', TIMES);
    await importFile(file);

    await linkUser('900', otherEmployee.id);

    expect(await importFile(file)).toMatchObject({ newCount: 2, duplicateCount: 2 });
  });

  it('is unknown again after the link is removed', async () => {
    const { employee, importFile, linkUser } = await createClockFixture();
    await linkUser('900', employee.id);

    await linkUser('900', null);

    expect(await importFile(createClockFile('900', TIMES))).toMatchObject({
      skippedCounts: { unknownUser: 2 },
    });
  });
});

describe('an option that the file does not determine', () => {
  const ambiguousFile = 'Person ID,Time\n900,9/10/2026 06:00';

  it('is dateOrder for 9/10/2026', async () => {
    const { sendFile } = await createClockFixture();

    const { body } = await sendFile(ambiguousFile);

    expect(body.errors).toMatchObject({ dateOrder: { code: 'CLOCK_OPTION_REQUIRED' } });
  });

  it('is taken from the request', async () => {
    const { importFile } = await createClockFixture();

    const { fileRange } = await importFile(ambiguousFile, { dateOrder: 'monthFirst' });

    expect(fileRange.startDate).toBe('2026-09-10');
  });

  it('is direction for three exits and a punch in the middle of a shift', async () => {
    const { addShift, importTimes } = await createClockFixture();
    const times = ['2027-01-04 14:01', '2027-01-05 14:02', '2027-01-06 14:03', '2027-01-07 09:00'];
    for (const time of times) await addShift({ date: time.slice(0, 10) });

    expect(await importTimes(times, { dryRun: true })).toMatchObject({
      requiredOption: 'direction',
    });
  });
});
