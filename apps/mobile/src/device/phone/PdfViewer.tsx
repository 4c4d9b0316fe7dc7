import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../device';
import { getTemporaryFile } from './files';

export function PdfViewer({ url, onError }: PdfViewerProps): ReactNode {
  const [fileUri, setFileUri] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const file = getTemporaryFile(`${randomUUID()}.pdf`);
    const download = File.downloadFileAsync(url, file).then(
      () => setFileUri(file.uri),
      (error: unknown) => reportError(error),
    );
    return () => void download.then(() => file.exists && file.delete());
  }, [url]);

  if (!fileUri) return <ActivityIndicator style={styles.viewer} />;
  return (
    <Pdf source={{ uri: fileUri }} trustAllCerts={false} onError={onError} style={styles.viewer} />
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });
