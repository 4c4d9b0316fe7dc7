import type { CompanyContext } from '../../database/context';
import type { DetectedFile } from './fileType';

export interface AcceptedUpload extends DetectedFile {
  /** Locks the record, points it at the stored file, and returns the key that it had. */
  replaceFileKey(context: CompanyContext, fileKey: string): Promise<string | null>;
}

/** Checks the content of an upload for one kind of record, before anything is stored. */
export type UploadReader = (
  body: AsyncIterable<Buffer>,
  recordId: string,
) => Promise<AcceptedUpload>;
