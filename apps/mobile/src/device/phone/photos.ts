import { mimeTypesByExtension } from '@workforce/domain/files/schemas';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { CameraPermissionError, type LocalFile } from '../localFiles';
import {
  deleteTemporaryDirectories,
  listTemporaryFiles,
  temporaryDirectoryNames,
} from './temporaryFiles';

/** About 185 dpi on a letter-size page. */
const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** A small photo is encoded again too, which converts HEIC and drops the EXIF position. */
async function reducePhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // Unlike the picker's, these dimensions always follow the photo's orientation.
  const originalImage = await context.renderAsync();
  const { width, height } = originalImage;
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded camera photo takes about 50 MB until it is released.
  for (const nativeObject of [image, originalImage, context]) nativeObject.release();

  const { size } = new File(result.uri);
  return { uri: result.uri, mimeType: mimeTypesByExtension.jpg, byteCount: size };
}

async function readPickedPhoto(assets: { uri: string }[] | null): Promise<LocalFile | undefined> {
  try {
    return assets?.[0] && (await reducePhoto(assets[0].uri));
  } finally {
    deleteTemporaryDirectories([temporaryDirectoryNames.imagePicker]);
  }
}

export async function takePhoto(): Promise<LocalFile | undefined> {
  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError(`the camera permission is ${status}`);

  const { assets } = await launchCameraAsync().catch((error: Error & { code?: string }) => {
    // Before Android 10, the library also asks for the storage permission here.
    const isDenied = error.code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw isDenied ? new CameraPermissionError(error.message) : error;
  });
  return readPickedPhoto(assets);
}

/** The system's picker needs no permission. */
export async function choosePhoto(): Promise<LocalFile | undefined> {
  const { assets } = await launchImageLibraryAsync({ shouldDownloadFromNetwork: true });
  return readPickedPhoto(assets);
}

export async function recoverPhoto(): Promise<LocalFile | undefined> {
  const result = await getPendingResultAsync();
  // The library loses its result when the process is killed, but the camera's file is still there.
  return readPickedPhoto(
    result && 'assets' in result
      ? result.assets
      : listTemporaryFiles(temporaryDirectoryNames.imagePicker),
  );
}
