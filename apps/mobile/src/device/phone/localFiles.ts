import { mimeTypesByExtension } from '@workforce/domain/files/schemas';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { LocalFile, LocalFiles } from '../localFiles';
import { choosePhoto, recoverPhoto, takePhoto } from './photos';
import { getTemporaryFile } from './temporaryFiles';

async function choosePdf(): Promise<LocalFile | undefined> {
  const mimeType = mimeTypesByExtension.pdf;
  const asset = (await getDocumentAsync({ type: mimeType })).assets?.[0];
  return (
    asset && { uri: asset.uri, name: asset.name, mimeType, byteCount: new File(asset.uri).size }
  );
}

async function downloadFile(url: string, name: string): Promise<string> {
  return (await File.downloadFileAsync(url, getTemporaryFile(name), { idempotent: true })).uri;
}

const pickersBySource = { camera: takePhoto, photoLibrary: choosePhoto, pdf: choosePdf };

export const localFiles: LocalFiles = {
  pickFile: (source) => pickersBySource[source](),
  recoverPhoto,
  openSettings: () => Linking.openSettings(),
  downloadFile,
  hasFile: (uri) => new File(uri).exists,

  uploadFile: ({ uri, mimeType, byteCount }, url, onProgress) =>
    new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers: { 'content-type': mimeType },
      // Offline, an iOS background session waits for days and reports no failure.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress(bytesSent / byteCount),
    }),

  async shareRemoteFile({ url, name, mimeType }) {
    await shareAsync(await downloadFile(url, name), { mimeType });
  },

  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
