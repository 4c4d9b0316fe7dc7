import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../device';
import { pickDocument, pickDocuments } from './pickDocument';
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

  async pickFiles(mimeTypes) {
    const documents = await pickDocuments(mimeTypes, { multiple: true });
    // Expo's FormData ignores a given file name, and sends the copy's own, which is random.
    return documents.map(({ name, file }) => ({
      name,
      content: Object.defineProperty(file, 'name', { value: name }),
    }));
  },

  async shareFile({ name, mimeType, bytes }) {
    const file = getTemporaryFile(name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
