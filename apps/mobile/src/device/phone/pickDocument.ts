import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { getTemporaryFile } from './temporaryFiles';

/** The file is a copy in one of the temporary directories. Undefined if the user cancels. */
export async function pickDocument(
  mimeTypes: string[],
): Promise<{ name: string; file: File } | undefined> {
  // iOS makes its own copy outside the cache, which the library would leave there.
  const hasSystemCopy = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    copyToCacheDirectory: !hasSystemCopy,
  });
  const asset = assets?.[0];
  if (!asset) return undefined;

  const file = new File(asset.uri);
  if (hasSystemCopy) await file.move(getTemporaryFile(randomUUID() + file.extension));
  return { name: asset.name, file };
}
