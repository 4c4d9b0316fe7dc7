import { SizeLimitError } from '../../errors';

const MEGABYTE = 1024 * 1024;

// Each applies to all the files of one import together.
export const MAX_UPLOAD_MEGABYTES = 50;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * MEGABYTE;
export const MAX_UPLOAD_COUNT = 1000;
export const MAX_ZIP_ENTRY_COUNT = 20_000;
export const MAX_UNPACKED_MEGABYTES = 200;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * MEGABYTE;

export function assertUploadLimits(fileCount: number, byteCount: number): void {
  if (fileCount > MAX_UPLOAD_COUNT || byteCount > MAX_UPLOAD_BYTES) {
    throw new SizeLimitError(
      'IMPORT_TOO_LARGE',
      `the upload exceeds ${MAX_UPLOAD_COUNT} files or ${MAX_UPLOAD_BYTES} bytes`,
      { maxFileCount: MAX_UPLOAD_COUNT, maxMegabytes: MAX_UPLOAD_MEGABYTES },
    );
  }
}
