import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../device';
import { pickDocument } from './pickDocument';
import {
  deleteTemporaryDirectories,
  getTemporaryFile,
  temporaryDirectoryNames,
} from './temporaryFiles';

export const files: FileExchange = {
  // Not after each share: the app that receives a file may read it after the share sheet closes.
  clearTemporaryFiles: () => deleteTemporaryDirectories(Object.values(temporaryDirectoryNames)),

  async pickFile(mimeTypes) {
    const document = await pickDocument(mimeTypes);
    return document && { name: document.name, content: document.file };
  },

  async shareFile({ name, mimeType, bytes }) {
    const file = getTemporaryFile(name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
