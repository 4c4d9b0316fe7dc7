import { Directory, File, Paths } from 'expo-file-system';

/** The directories of the cache that hold unencrypted copies: the app's, and each library's. */
export const temporaryDirectoryNames = {
  app: 'temporary',
  imageManipulator: 'ImageManipulator',
  imagePicker: 'ImagePicker',
};

/** A location for an unencrypted copy that another app or a native view must read. */
export function getTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, temporaryDirectoryNames.app);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

/** Leaves out empty files, which is what a cancelled camera leaves. */
export function listTemporaryFiles(directoryName: string): File[] {
  const directory = new Directory(Paths.cache, directoryName);
  const entries = directory.exists ? directory.list() : [];
  return entries.filter((entry): entry is File => entry instanceof File && entry.size > 0);
}

export function deleteTemporaryDirectories(names: string[]): void {
  for (const name of names) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/** Keeps the image picker's directory, which can hold a photo that `recoverPhoto` has yet to read. */
export function deleteFilesOfPreviousLaunch(): void {
  const { imagePicker, ...otherNames } = temporaryDirectoryNames;
  deleteTemporaryDirectories(Object.values(otherNames));
}
