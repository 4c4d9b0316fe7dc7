import { ValidationError } from '@workforce/domain/errors';
import type { FileExtension } from '@workforce/domain/files/schemas';
import { fileTypeFromBuffer } from 'file-type';
import { splitHeader } from './splitHeader';

/** The sample size that file-type recommends. */
const SAMPLE_BYTES = 4100;

export interface DetectedFile {
  extension: FileExtension;
  /** From the first byte. */
  content: AsyncIterable<Buffer>;
}

// The library's own `fileTypeStream` samples only the first chunk, however short that is.
export async function detectFileType(
  content: AsyncIterable<Buffer>,
  acceptedExtensions: FileExtension[],
): Promise<DetectedFile> {
  const { header, body } = await splitHeader(content, SAMPLE_BYTES);
  const detectedExtension = (await fileTypeFromBuffer(header))?.ext ?? 'unknown';
  const extension = acceptedExtensions.find((candidate) => candidate === detectedExtension);
  if (!extension) {
    const detail = `content is of type ${detectedExtension}, expected ${acceptedExtensions.join(', ')}`;
    throw new ValidationError({ file: { code: 'UNSUPPORTED_FILE_TYPE', detail } });
  }

  async function* readContent(): AsyncGenerator<Buffer> {
    yield header;
    yield* body;
  }
  return { extension, content: readContent() };
}
