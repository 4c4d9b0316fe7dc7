import { createRequestSender } from '../../api/client';
import type { Device, PickedFile } from '../../device/device';
import type { LocalFile } from '../../device/localFiles';

/** A photo or a PDF is a `LocalFile`. An XML, which is small, is a `PickedFile`. */
export type UploadSource = LocalFile | PickedFile;

/** Sends a PUT, and rejects only if no response arrives. */
export async function sendSource(
  { localFiles, isConnected }: Device,
  source: UploadSource,
  url: string,
  onProgress: (progress: number) => void,
): Promise<{ status: number; body: string }> {
  if ('uri' in source) return localFiles.uploadFile(source, url, onProgress);

  const request = new Request(url, {
    method: 'PUT',
    headers: { 'content-type': 'application/octet-stream' },
    body: await source.content.arrayBuffer(),
  });
  const response = await createRequestSender(isConnected)(request);
  return { status: response.status, body: await response.text() };
}

/** The system can delete the cached copy, whose size is then 0. */
export function hasSource({ localFiles }: Device, source: UploadSource): boolean {
  return 'uri' in source ? localFiles.hasFile(source.uri) : source.content.size > 0;
}
