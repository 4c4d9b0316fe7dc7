import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../device';
import {
  deleteTemporaryDirectories,
  getTemporaryFile,
  temporaryDirectoryNames,
} from './temporaryFiles';

export const files: FileExchange = {
  // Not after each share: the app that receives a file may read it after the share sheet closes.
  clearTemporaryFiles: () => deleteTemporaryDirectories(Object.values(temporaryDirectoryNames)),

  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    const asset = assets?.[0];
    return asset && { name: asset.name, content: new File(asset.uri) };
  },

  async shareFile({ name, mimeType, bytes }) {
    const file = getTemporaryFile(name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
