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
  // The library's own copying blocks Android's UI thread, and leaves behind the copy that iOS makes.
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple,
    copyToCacheDirectory: false,
  });

  const documents: PickedDocument[] = [];
  for (const { name, uri } of assets ?? []) {
    const [extension = ''] = /\.\w+$/.exec(name) ?? [];
    const file = getTemporaryFile(randomUUID() + extension);
    if (Platform.OS === 'ios') await new File(uri).move(file);
    else await new File(uri).copy(file);
    documents.push({ name, file });
  }
  return documents;
}

/** Undefined if the user cancels. */
export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | undefined> {
  const [document] = await pickDocuments(mimeTypes, { multiple: false });
  return document;
}
