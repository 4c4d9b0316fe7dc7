import type { FileFields, UploadEntity } from '@workforce/domain/files/schemas';

/** A record of the selected company that holds an uploaded file. */
export interface FileRecord extends FileFields {
  entity: UploadEntity;
  id: string;
}
