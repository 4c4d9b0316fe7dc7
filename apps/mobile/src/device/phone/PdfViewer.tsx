import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../device';
import { useDownloadedFile } from '../useDownloadedFile';

export function PdfViewer({ url, onError }: PdfViewerProps): ReactNode {
  const fileUri = useDownloadedFile(url, 'pdf', onError);
  if (!fileUri) return <ActivityIndicator style={styles.viewer} />;
  return (
    <Pdf source={{ uri: fileUri }} trustAllCerts={false} onError={onError} style={styles.viewer} />
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });
