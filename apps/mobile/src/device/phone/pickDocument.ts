import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { getTemporaryFile } from './temporaryFiles';

interface PickedDocument {
  name: string;
  /** A copy in one of the temporary directories. */
  file: File;
}

/** Empty if the user cancels. */
export async function pickDocuments(
  mimeTypes: string[],
  { multiple }: { multiple: boolean },
): Promise<PickedDocument[]> {
  // iOS makes its own copy outside the cache, which the library would leave there.
  const hasSystemCopy = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple,
    copyToCacheDirectory: !hasSystemCopy,
  });

  const documents = (assets ?? []).map(({ name, uri }) => ({ name, file: new File(uri) }));
  if (hasSystemCopy) {
    for (const { file } of documents) {
      await file.move(getTemporaryFile(randomUUID() + file.extension));
    }
  }
  return documents;
}

/** Undefined if the user cancels. */
export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | undefined> {
  const [document] = await pickDocuments(mimeTypes, { multiple: false });
  return document;
}
