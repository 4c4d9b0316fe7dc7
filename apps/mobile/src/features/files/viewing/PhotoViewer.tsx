import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import type { PdfViewerProps } from '../../../device/device';
import { useDownloadedFile } from '../../../device/useDownloadedFile';
import { ZoomView } from './ZoomView';

export function PhotoViewer({ url, onError }: PdfViewerProps): ReactNode {
  const { t } = useTranslation();
  // Given the URL, Android's image loader would keep an unencrypted copy after sign-out. Both
  // platforms decode a local file by its content, so the extension also serves a PNG.
  const fileUri = useDownloadedFile(url, 'jpg', onError);
  if (!fileUri) return <ActivityIndicator aria-label={t('common.loading')} style={styles.fill} />;

  return (
    <ZoomView>
      <Image
        alt={t('files.photo')}
        source={{ uri: fileUri }}
        resizeMode="contain"
        // By default, Android decodes a local file at the view's size, too coarse to zoom into.
        resizeMethod="scale"
        onError={onError}
        style={styles.fill}
      />
    </ZoomView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
