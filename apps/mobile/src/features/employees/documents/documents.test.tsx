import { screen, waitFor } from '@testing-library/react-native';
import { createDocument } from '@workforce/server/test/factories/documents';
import { downloadFile, sampleFiles } from '@workforce/server/test/factories/files';
import { choosePdf, fetchViewedPdf, setUpEmployeeRecord, takePhoto } from '../../../../test/files';
import {
  pressButton,
  pressDialogButton,
  pressText,
  setDeviceValue,
} from '../../../../test/interactions';

async function openDocument({ content = sampleFiles.pdf, level = undefined } = {}) {
  const { company, employee, openRecord } = await setUpEmployeeRecord();
  const document = await createDocument(company, employee, { content });
  const { device } = await openRecord('Documents', level);
  await pressText('Official ID');
  return { company, document, device };
}

it('adds a photo under the chosen type', async () => {
  const { company, openRecord, listRecords } = await setUpEmployeeRecord();
  const { device } = await openRecord('Documents');

  await pressButton('Add document');
  await pressText('Proof of address');
  await takePhoto(device);

  await screen.findByText(/^Photo · /);
  const [{ id, type }] = await listRecords('documents');
  expect(type).toBe('proofOfAddress');
  expect(await downloadFile(company.owner, `/documents/${id}`)).toEqual(sampleFiles.jpg);
});

it('shows a photo', async () => {
  await openDocument({ content: sampleFiles.png });

  const response = await fetch((await screen.findByLabelText('Photo')).props.source.uri);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(sampleFiles.png);
});

it('shows the new PDF after Replace', async () => {
  const { device } = await openDocument({ content: sampleFiles.jpg });

  await pressButton('Replace');
  await choosePdf(device);

  expect(await fetchViewedPdf()).toEqual(sampleFiles.pdf);
});

it("shares the file under its type and the employee's name", async () => {
  const { device } = await openDocument();

  await pressButton('Share');

  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([
      { name: 'Official_ID_Sofía_Treviño_Salazar.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

it('deletes a document after confirmation', async () => {
  await openDocument();

  await pressButton('Delete');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No documents yet')).toBeVisible();
});

it('closes the file when someone else deletes the document', async () => {
  const { company, document } = await openDocument();
  await screen.findByTestId('pdf-viewer');

  await company.owner.delete(document.path);

  expect(await screen.findByText('This record no longer exists.')).toBeVisible();
});

it('disables Replace and Delete with employees: read', async () => {
  await openDocument({ level: 'read' });

  expect(await screen.findByRole('button', { name: 'Replace' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it.each([
  ['with employees: read', 'read', true],
  ['offline', 'write', false],
])('disables Add document %s', async (_, level, isConnected) => {
  const { openRecord } = await setUpEmployeeRecord();
  const { device } = await openRecord('Documents', level);

  await setDeviceValue(device.isConnected, isConnected);

  expect(await screen.findByRole('button', { name: 'Add document' })).toBeDisabled();
});
