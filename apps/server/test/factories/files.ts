import { anonymousClient, getBody } from '../client';

/** Each starts with the signature of its type. */
export const sampleFiles = {
  pdf: Buffer.from('%PDF-1.7 confidential'),
  jpg: Buffer.from('ffd8ffe000104a46494600', 'hex'),
  png: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQAAAAA3bvkkAAAACklEQVQI12NoAAAAggCB3UNq9AAAAABJRU5ErkJggg==',
    'base64',
  ),
};

export function createPdfOfSize(byteCount: number) {
  return Buffer.alloc(byteCount, sampleFiles.pdf);
}

/** `recordPath` is `/documents/{id}` or `/contracts/{id}`. */
export async function getUploadUrl(client, recordPath: string) {
  return (await getBody(client.get(`${recordPath}/upload-url`))).url;
}

export async function uploadFile(client, recordPath: string, content = sampleFiles.pdf) {
  return anonymousClient.put(await getUploadUrl(client, recordPath), content);
}

export async function downloadFile(client, recordPath: string) {
  const { url } = await getBody(client.get(`${recordPath}/download-url`));
  return getBody(anonymousClient.get(url));
}
