import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusChip } from '../../ui/StatusChip';
import { spacing, TOUCH_TARGET_SIZE } from '../../ui/theme';
import type { FileRecord } from './fileRecord';
import { useUpload } from './uploadContext';
import { UploadProgress } from './UploadProgress';

/** Where the text of a `Row` with an icon starts. */
const TEXT_INSET = 52;

interface FileStatusLineProps {
  record: FileRecord;
  /** An `UploadButton`, for a user who may see one. */
  action: ReactNode;
}

/** Goes under a record's row, so that its button is not inside another. Empty for a stored file. */
export function FileStatusLine({ record, action }: FileStatusLineProps): ReactNode {
  const { t } = useTranslation();
  const upload = useUpload(record);
  if (record.fileKey && !upload) return null;

  if (upload?.status === 'uploading') {
    return (
      <View style={styles.progress}>
        <UploadProgress progress={upload.progress} />
      </View>
    );
  }
  return (
    <View style={styles.failure}>
      <StatusChip
        tone="critical"
        icon="alert-circle-outline"
        label={t(record.fileKey ? 'files.notReplaced' : 'files.missing')}
      />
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
