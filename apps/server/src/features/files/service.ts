import { NotFoundError, SizeLimitError, UnauthorizedError } from '@workforce/domain/errors';
import {
  MAX_FILE_BYTES,
  type FileExtension,
  type SignedUrl,
} from '@workforce/domain/files/schemas';
import { addDuration } from '@workforce/domain/calendar';
import type { Services } from '../../services';

const SIGNED_URL_LIFETIME = { minutes: 5 };

export interface FileReference {
  companyId: string;
  /** A constant directory name, such as `payslips`. */
  entity: string;
  id: string;
  extension: FileExtension;
}

function getFileKey({ companyId, entity, id, extension }: FileReference): string {
  return `${companyId}/${entity}/${id}.${extension}`;
}

export async function saveFile(
  services: Services,
  file: FileReference,
  content: Buffer,
): Promise<void> {
  if (content.length > MAX_FILE_BYTES) {
    throw new SizeLimitError(
      'TOO_LARGE',
      `file size ${content.length} exceeds ${MAX_FILE_BYTES} bytes`,
    );
  }
  await services.fileStore.writeFile(getFileKey(file), content);
}

/** The caller must first have read the file's record under the user's policies. */
export function createDownloadUrl(services: Services, file: FileReference): SignedUrl {
  const key = getFileKey(file);
  const expiresAt = addDuration(services.clock.getCurrentTime(), SIGNED_URL_LIFETIME);
  const signature = services.tokenSigner.signToken('download', { key }, expiresAt);
  return { url: `/files/${key}?signature=${signature}`, expiresAt: expiresAt.toISOString() };
}

export async function readSignedFile(
  services: Services,
  file: FileReference,
  signature: string,
): Promise<Buffer> {
  const { key } = services.tokenSigner.verifyToken<{ key: string }>('download', signature);
  if (key !== getFileKey(file)) {
    throw new UnauthorizedError('INVALID_TOKEN', 'signature belongs to another file');
  }

  const content = await services.fileStore.readFile(key);
  if (!content) throw new NotFoundError('file', key);
  return content;
}
