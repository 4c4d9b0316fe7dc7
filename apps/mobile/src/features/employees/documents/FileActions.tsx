import { getFileExtension } from '@workforce/domain/files/fileNames';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../ui/theme';
import type { FileRecord } from '../../files/fileRecord';
import { useFetchDownloadUrl } from '../../files/queries';
import { ShareButton } from '../../files/viewing/ShareButton';
import { RecordUploadButton } from './RecordUploadButton';
import { useDocumentAccess } from './useDocumentAccess';

interface FileActionsProps {
  record: FileRecord;
  title: string;
  employeeName?: string;
}

/** The footer of a document's or a contract's screen. */
export function FileActions({ record, title, employeeName = '' }: FileActionsProps): ReactNode {
  const { showsWriteButtons } = useDocumentAccess();
  const fetchDownloadUrl = useFetchDownloadUrl(record);
  const { fileKey } = record;

  return (
    <View style={styles.actions}>
      {showsWriteButtons && (
        <View style={styles.action}>
          <RecordUploadButton
            record={record}
            title={title}
            variant={fileKey ? 'tonal' : 'filled'}
          />
        </View>
      )}
      {fileKey && (
        <View style={styles.action}>
          <ShareButton
            title={`${title} ${employeeName}`}
            extension={getFileExtension(fileKey)}
            fetchDownloadUrl={fetchDownloadUrl}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
