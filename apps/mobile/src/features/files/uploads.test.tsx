import { screen, waitFor } from '@testing-library/react-native';
import { createDocument } from '@workforce/server/test/factories/documents';
import { createPdfOfSize, sampleFiles } from '@workforce/server/test/factories/files';
import { choosePdf, fetchViewedPdf, setUpEmployeeRecord, takePhoto } from '../../../test/files';
import { pressButton, pressDialogButton, pressText } from '../../../test/interactions';
import { failRequests } from '../../../test/network';

/** Opens the sheet that offers the camera and the pickers for a new document. */
async function startNewDocument() {
  const { openRecord, listRecords } = await setUpEmployeeRecord();
  const { device } = await openRecord('Documents');
  await pressButton('Add document');
  await pressText('Official ID');
  return { device, listRecords };
}

async function failUpload() {
  const { device } = await startNewDocument();
  const failedRequests = failRequests(/\/uploads\//);
  await takePhoto(device);
  await screen.findByText('File missing');
  globalThis.fetch.mockRestore();
  return { device, failedRequests };
}

describe('a failed upload', () => {
  it('is retried three times before the record shows "File missing"', async () => {
    const { failedRequests } = await failUpload();

    expect(failedRequests).toHaveLength(1 + 3);
  });

  it('sends the same photo again on Retry', async () => {
    await failUpload();

    await pressButton('Retry');

    expect(await screen.findByText(/^Photo · /)).toBeVisible();
  });

  it('opens the picker on Retry when the system has deleted the photo', async () => {
    const { device } = await failUpload();
    device.localFiles.contentByUri.clear();

    await pressButton('Retry');
    await choosePdf(device);

    expect(await screen.findByText(/^PDF · /)).toBeVisible();
  });

  it('keeps showing the file that it would have replaced', async () => {
    const { company, employee, openRecord } = await setUpEmployeeRecord();
    await createDocument(company, employee, { content: sampleFiles.pdf });
    const { device } = await openRecord('Documents');
    await pressText('Official ID');
    failRequests(/\/uploads\//);

    await pressButton('Replace');
    await takePhoto(device);

    await screen.findByText('The new file could not be uploaded. This is the previous one.');
    expect(await fetchViewedPdf()).toEqual(sampleFiles.pdf);
  });

  it('keeps the photo for Retry when the record could not be created', async () => {
    const { device } = await startNewDocument();
    failRequests(/\/documents$/);
    await takePhoto(device);
    await screen.findByText('The document was not saved');
    globalThis.fetch.mockRestore();

    await pressDialogButton('Retry');

    expect(await screen.findByText(/^Photo · /)).toBeVisible();
  });
});

it('shows the progress that the device reports', async () => {
  const { device } = await startNewDocument();
  let finishUpload;
  device.localFiles.uploadFile = (_file, _url, onProgress) => {
    onProgress(0.4);
    return new Promise((resolve) => (finishUpload = resolve));
  };

  await takePhoto(device);

  expect(await screen.findByText('Uploading… 40%')).toBeVisible();
  finishUpload({ status: 200 });
});

it('continues after the user leaves the screen', async () => {
  const { device, listRecords } = await startNewDocument();
  failRequests(/\/uploads\//);
  await takePhoto(device);

  await pressButton('Back');
  globalThis.fetch.mockRestore();

  await waitFor(async () =>
    expect(await listRecords('documents')).toMatchObject([{ mime: 'image/jpeg' }]),
  );
});

it('deletes the local copy after the upload', async () => {
  const { device } = await startNewDocument();

  await takePhoto(device);

  await screen.findByText(/^Photo · /);
  await waitFor(() => expect(device.localFiles.contentByUri.size).toBe(0));
});

it('rejects a file over 10 MB before it creates a record', async () => {
  const { device, listRecords } = await startNewDocument();

  await choosePdf(device, createPdfOfSize(10 * 1024 * 1024 + 1));

  await screen.findByText('The file is larger than 10 MB.');
  expect(await listRecords('documents')).toEqual([]);
});

it('says when the content is not of an accepted type', async () => {
  const { device } = await startNewDocument();

  await choosePdf(device, Buffer.from('plain text'));

  expect(await screen.findByText(/not a PDF, JPEG or PNG/)).toBeOnTheScreen();
});

it('links to the settings when the camera is denied', async () => {
  const { device } = await startNewDocument();
  device.localFiles.isCameraPermitted.setValue(false);
  await takePhoto(device);
  await screen.findByText(/The app needs the camera/);

  await pressButton('Open settings');
  await takePhoto(device);

  expect(await screen.findByText(/^Photo · /)).toBeVisible();
});
