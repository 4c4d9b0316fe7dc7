import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../ui/theme';
import type { FileRecord } from './fileRecord';
import { FileStatus } from './FileStatus';
import { useUpload } from './uploadContext';

/** Where the text of a `Row` with an icon starts. */
const TEXT_INSET = 52;

interface FileStatusLineProps {
  record: FileRecord;
  /** An `UploadButton`, for a user who may see one. */
  action: ReactNode;
}

/** Goes under a record's row, so that its button is not inside another. Empty for a stored file. */
export function FileStatusLine({ record, action }: FileStatusLineProps): ReactNode {
  const upload = useUpload(record);
  if (record.fileKey && !upload) return null;

  if (upload?.status === 'uploading') {
    return (
      <View style={styles.progress}>
        <FileStatus record={record} />
      </View>
    );
  }
  return (
    <View style={styles.failure}>
      <FileStatus record={record} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingLeft: TEXT_INSET, paddingRight: spacing.lg, paddingBottom: spacing.md },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -spacing.md,
    paddingLeft: TEXT_INSET,
    paddingRight: spacing.xs,
  },
});
