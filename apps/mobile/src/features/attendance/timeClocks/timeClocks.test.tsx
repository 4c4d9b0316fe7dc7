import { screen } from '@testing-library/react-native';
import { addDays, getLocalDate } from '@workforce/domain/calendar';
import { createMember } from '@workforce/server/test/factories/companies';
import { createEmployee } from '@workforce/server/test/factories/employees';
import { createClockFile, createClockFixture } from '@workforce/server/test/factories/timeClocks';
import {
  openSection,
  pressButton,
  pressDialogButton,
  pressText,
} from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

const DATE = addDays(getLocalDate(new Date(), 'Etc/UTC'), -3);
const TIMES = [`${DATE} 05:55`, `${DATE} 14:02`];

let company;

beforeEach(async () => {
  ({ company } = await createClockFixture());
  await createEmployee(company, {
    name: 'Raúl Garza',
    employeeNumber: '7',
    hireDate: '2020-01-01',
  });
});

async function openImport(client) {
  const app = await renderSignedInApp(client, company);
  await openSection('Attendance');
  await pressButton('Schedules and records');
  await pressText('Import from a time clock');
  return app;
}

async function pickFile(content) {
  const { device } = await openImport(company.owner);
  device.pickedFile.setValue({ name: '1_attlog.dat', content: new Blob([content]) });
  await pressButton('Choose file');
}

it('previews a file, and then lists its import', async () => {
  await pickFile(createClockFile('7', ['2000-01-01 00:03', ...TIMES]));

  await pressButton('Import 2 punches');
  await pressDialogButton('Import');

  expect(await screen.findByText('2 new · 1 left out')).toBeVisible();
});

it('includes the punches of an unknown user after a link', async () => {
  await pickFile(createClockFile('900', TIMES));

  await pressText('ID 900');
  await pressText('Raúl Garza');
  await pressButton('Update preview');

  expect(await screen.findByText('2 new punches')).toBeVisible();
});

it('asks for the order of an ambiguous date', async () => {
  await pickFile('Person ID,Time\n7,9/10/2024 06:00');

  await pressText('Month first');

  expect(await screen.findByText('Sep 10, 2024')).toBeVisible();
});

it('shows an error by row and column, and offers no Import', async () => {
  await pickFile(`Person ID,Time\n7,${TIMES[0]}\n7,ayer`);

  expect(await screen.findByText('Row 3 · Time')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

it('disables the choice of a file with attendance: read', async () => {
  await openImport(await createMember(company, { attendance: 'read', dashboard: 'read' }));

  expect(await screen.findByRole('button', { name: 'Choose file' })).toBeDisabled();
});
