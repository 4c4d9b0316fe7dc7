import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PdfViewerProps } from '../src/device/device';

/** Shows the file in the browser's own viewer. Tests read the URL from the `iframe`. */
export function FakePdfViewer({ url }: PdfViewerProps): ReactNode {
  return (
    <View testID="pdf-viewer" style={styles.viewer}>
      <iframe title="PDF" src={`${url}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
