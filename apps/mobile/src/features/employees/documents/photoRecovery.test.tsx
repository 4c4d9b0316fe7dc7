import { screen, waitFor } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { createDocument } from '@workforce/server/test/factories/documents';
import { openCamera, photoFile, setUpEmployeeRecord } from '../../../../test/files';
import { openSection, pressButton, pressOption, pressText } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

/** The system ends the app while the camera is open, and holds the photo for the next launch. */
async function takePhotoAcrossRestart({ device, restartApp }) {
  await openCamera(device);
  device.localFiles.pendingPhoto.setValue(photoFile);
  await restartApp();
}

it('adds the new document that the photo was for', async () => {
  const { openRecord, listRecords } = await setUpEmployeeRecord();
  const app = await openRecord('Documents');
  await pressButton('Add document');
  await pressText('Tax ID proof');

  await takePhotoAcrossRestart(app);

  await waitFor(async () =>
    expect(await listRecords('documents')).toMatchObject([
      { type: 'taxIdProof', mime: 'image/jpeg' },
    ]),
  );
});

it('replaces the file that the photo was for', async () => {
  const { company, employee, openRecord, listRecords } = await setUpEmployeeRecord();
  const { id } = await createDocument(company, employee);
  const app = await openRecord('Documents');
  await pressText('Official ID');
  await pressButton('Replace');

  await takePhotoAcrossRestart(app);

  await waitFor(async () =>
    expect(await listRecords('documents')).toMatchObject([{ id, mime: 'image/jpeg' }]),
  );
});

it('reopens a half-filled contract form with its values and the photo', async () => {
  const { openRecord, listRecords } = await setUpEmployeeRecord({ hireDate: '2026-06-01' });
  const app = await openRecord('Contracts');
  await pressButton('Add contract');
  await pressOption(/Fixed term/);
  await pressOption(/3 months/);
  await pressButton('Signed copy');

  await takePhotoAcrossRestart(app);
  await pressButton('Save');

  await waitFor(async () =>
    expect(await listRecords('contracts')).toMatchObject([
      { end: '2026-08-31', mime: 'image/jpeg' },
    ]),
  );
});

it('reopens the form and says that the file was lost when the system kept no photo', async () => {
  const { openRecord } = await setUpEmployeeRecord();
  const { device, restartApp } = await openRecord('Contracts');
  await pressButton('Add contract');
  await pressOption(/Fixed term/);
  await pressButton('Signed copy');
  await openCamera(device);

  await restartApp();

  await screen.findByText(/restarted before it received the file/);
  expect(await screen.findByRole('radio', { name: /Fixed term/ })).toBeChecked();
});

it('does not upload the photo for another user', async () => {
  const { company, employee, openRecord, listRecords } = await setUpEmployeeRecord();
  const otherClerk = await createMember(company, { employees: 'write' });
  const { device } = await openRecord('Documents');
  await pressButton('Add document');
  await pressText('Tax ID proof');
  await openCamera(device);
  device.localFiles.pendingPhoto.setValue(photoFile);
  screen.unmount();

  await renderSignedInApp(otherClerk, company, { device });
  await openSection('Employees');
  await screen.findByText(employee.name);

  expect(device.localFiles.pendingPhoto.getValue()).toBeUndefined();
  expect(await listRecords('documents')).toEqual([]);
});
