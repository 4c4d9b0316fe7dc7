import { screen, waitFor } from '@testing-library/react-native';
import { createAttendanceFixture } from '@workforce/server/test/factories/attendance';
import { createMember } from '@workforce/server/test/factories/companies';
import { createEmployee } from '@workforce/server/test/factories/employees';
import { createProject } from '@workforce/server/test/factories/projects';
import { createPlant } from '@workforce/server/test/factories/plants';
import { fetchViewedPdf } from '../../../../test/files';
import { openSection, pressButton, pressOption, pressText } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

const CURP_WARNING = /The file will have no CURP/;

async function openWeekExport({ company, plant }, accessLevels = {}) {
  await createPlant(company, { name: 'Planta Sur' });
  const client = await createMember(company, { attendance: 'read', ...accessLevels });
  const app = await renderSignedInApp(client, company);
  await openSection('Attendance');
  await pressButton('Schedules and records');
  await pressText('Week');
  await pressButton('Plant');
  await pressText(plant.name);
  await pressButton('Export time record');
  await screen.findByText('Format');
  return app;
}

it("shares a plant's week as CSV", async () => {
  const fixture = await createAttendanceFixture();
  const { id: projectId } = await createProject(fixture.company, { plant: fixture.plant });
  await createEmployee(fixture.company, { name: 'Abel Ríos Luna', projectId });
  const { device } = await openWeekExport(fixture);

  await pressOption(/CSV/);
  await pressButton('Export');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = device.sharedFiles;
  expect(name).toMatch(/^registro-de-jornada-EKU9003173C9-.*\.csv$/);
  expect(Buffer.from(bytes).toString()).toContain('Abel Ríos Luna');
});

it('warns a supervisor that the file has no CURP', async () => {
  await openWeekExport(await createAttendanceFixture());

  expect(screen.getByText(CURP_WARNING)).toBeVisible();
});

it('does not warn a reader of payroll', async () => {
  await openWeekExport(await createAttendanceFixture(), { payroll: 'read' });

  expect(screen.queryByText(CURP_WARNING)).toBeNull();
});

it('says that a plant has nobody to export', async () => {
  await openWeekExport(await createAttendanceFixture());

  await pressButton('Export');

  expect(await screen.findByText('There is nobody to export on those dates.')).toBeVisible();
});

it('lets an employee share the PDF of their own record that they viewed', async () => {
  const { client, company } = await createAttendanceFixture();
  const { device } = await renderSignedInApp(client, company);
  await openSection('History');
  await pressButton('Export time record');
  await pressButton('Export');
  const viewedPdf = await fetchViewedPdf();

  await pressButton('Share');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(viewedPdf.toString()).toMatch(/^%PDF/);
  expect(Buffer.from(device.sharedFiles[0].bytes)).toEqual(viewedPdf);
});
