import { SizeLimitError } from '@workforce/domain/errors';
import { MAX_FILE_BYTES } from '@workforce/domain/files/schemas';
import type { PickedFile } from '../device/device';

/** The multipart body of a spreadsheet import. */
export function createUploadForm({ content }: PickedFile): FormData {
  // The server would reject it too, but only after the upload.
  if (content.size > MAX_FILE_BYTES) {
    throw new SizeLimitError('TOO_LARGE', `file size ${content.size} exceeds ${MAX_FILE_BYTES}`);
  }
  const form = new FormData();
  form.append('file', content);
  return form;
}
