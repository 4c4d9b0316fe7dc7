import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/layout/Row';
import { spacing } from '../../../ui/theme';
import { usePendingPress } from '../../../ui/usePendingPress';
import { FileStatusLine } from '../../files/FileStatusLine';
import { useFetchDownloadUrl } from '../../files/queries';
import { useUpload } from '../../files/uploadContext';
import { useShareFile } from '../../files/viewing/useShareFile';
import { AttachButton, type AttachmentProps } from './AttachButton';
import { formatAttachmentTitle, getAttachmentRecord } from './attachmentRecord';

export const attachmentIcons = { xml: 'file-code-outline', pdf: 'file-document-outline' } as const;

/** A stored PDF opens in the viewer, and a stored XML in the share sheet. */
export function AttachmentRow(props: AttachmentProps): ReactNode {
  const { invoice, format, isExpected } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const record = getAttachmentRecord(invoice, format);
  const upload = useUpload(record);
  const shareFile = useShareFile({
    title: formatAttachmentTitle(invoice),
    extension: format,
    fetchDownloadUrl: useFetchDownloadUrl(record),
  });
  const { isPending, handlePress } = usePendingPress(
    format === 'xml' ? shareFile : () => navigation.navigate('InvoicePdf', { invoice }),
  );

  const row = (
    <Row
      icon={attachmentIcons[format]}
      tone={record.fileKey ? 'info' : 'neutral'}
      title={t(`invoices.attachments.${record.fileKey ? 'open' : 'absent'}.${format}`)}
      trailing={isPending && <ActivityIndicator />}
      onPress={record.fileKey ? handlePress : undefined}
    />
  );
  if (upload || (isExpected && !record.fileKey)) {
    return (
      <>
        {row}
        <FileStatusLine record={record} action={<AttachButton {...props} />} />
      </>
    );
  }
  return (
    <View style={styles.line}>
      <View style={styles.row}>{row}</View>
      <AttachButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1 },
});
