import type { ReactNode } from 'react';
import type { FileRecord } from '../../files/fileRecord';
import { FileStatusLine } from '../../files/FileStatusLine';
import { RecordUploadButton } from './RecordUploadButton';

/** Under the row of a document or a contract: its upload's progress, or its missing file. */
export function RecordStatusLine({
  record,
  title,
}: {
  record: FileRecord;
  title: string;
}): ReactNode {
  return (
    <FileStatusLine record={record} action={<RecordUploadButton record={record} title={title} />} />
  );
}
