import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../device';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** A location for an unencrypted copy that another app or a native view must read. */
export function getTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

/** Not after each share: the app that receives a file may read it after the share sheet closes. */
function clearTemporaryFiles(): void {
  for (const name of [TEMPORARY_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const files: FileExchange = {
  clearTemporaryFiles,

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
