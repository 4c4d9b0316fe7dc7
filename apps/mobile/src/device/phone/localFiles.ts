import { mimeTypesByExtension } from '@workforce/domain/files/schemas';
import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { LocalFile, LocalFiles } from '../localFiles';
import { createObservable } from '../observable';
import { choosePhoto, recoverPhoto, takePhoto } from './photos';
import { pickDocument } from './pickDocument';
import { getTemporaryFile } from './temporaryFiles';

async function choosePdf(): Promise<LocalFile | undefined> {
  const mimeType = mimeTypesByExtension.pdf;
  const document = await pickDocument([mimeType]);
  if (!document) return undefined;
  return { uri: document.file.uri, name: document.name, mimeType, byteCount: document.file.size };
}

async function downloadFile(url: string, name: string): Promise<string> {
  return (await File.downloadFileAsync(url, getTemporaryFile(name), { idempotent: true })).uri;
}

const pickersBySource = { camera: takePhoto, photoLibrary: choosePhoto, pdf: choosePdf };

const isPickerOpen = createObservable(false);

export const localFiles: LocalFiles = {
  isPickerOpen,

  pickFile(source) {
    isPickerOpen.setValue(true);
    return pickersBySource[source]().finally(() => isPickerOpen.setValue(false));
  },

  recoverPhoto() {
    if (!isPickerOpen.getValue()) return recoverPhoto();
    // Android destroyed only the activity. That pick never settles, and the library opens no other
    // until the app reloads. The recovery runs again then.
    return new Promise((_, reject) => void reloadAppAsync().catch(reject));
  },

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
