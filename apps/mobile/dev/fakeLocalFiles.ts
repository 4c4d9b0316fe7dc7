import type { FileExchange, PickedFile } from '../src/device/device';
import { CameraPermissionError, type LocalFile, type LocalFiles } from '../src/device/localFiles';
import { createObservable, type WritableObservable } from '../src/device/observable';

export interface FakeLocalFiles extends LocalFiles {
  isPickerOpen: WritableObservable<boolean>;
  /** Opening the settings makes it true. */
  isCameraPermitted: WritableObservable<boolean>;
  /** What `recoverPhoto` returns, once. */
  pendingPhoto: WritableObservable<PickedFile | undefined>;
  contentByUri: Map<string, Blob>;
}

/** Holds files in memory. `files` stands for the camera, the pickers and the share sheet. */
export function createFakeLocalFiles(files: FileExchange): FakeLocalFiles {
  const isCameraPermitted = createObservable(true);
  const isPickerOpen = createObservable(false);
  const pendingPhoto = createObservable<PickedFile | undefined>(undefined);
  const contentByUri = new Map<string, Blob>();

  function storeFile({ name, content }: PickedFile): LocalFile {
    const uri = `memory:${crypto.randomUUID()}`;
    contentByUri.set(uri, content);
    const isPhoto = content.type.startsWith('image/');
    return {
      uri,
      name: isPhoto ? undefined : name,
      mimeType: content.type,
      byteCount: content.size,
    };
  }

  return {
    isCameraPermitted,
    isPickerOpen,
    pendingPhoto,
    contentByUri,
    async pickFile(source) {
      if (source === 'camera' && !isCameraPermitted.getValue()) throw new CameraPermissionError();
      isPickerOpen.setValue(true);
      const file = await files.pickFile(
        source === 'pdf' ? ['application/pdf'] : ['image/jpeg', 'image/png'],
      );
      isPickerOpen.setValue(false);
      return file && storeFile(file);
    },
    async recoverPhoto() {
      const photo = pendingPhoto.getValue();
      pendingPhoto.setValue(undefined);
      return photo && storeFile(photo);
    },
    openSettings: async () => isCameraPermitted.setValue(true),
    async uploadFile({ uri }, url) {
      const response = await fetch(url, { method: 'PUT', body: contentByUri.get(uri) });
      return { status: response.status, body: await response.text() };
    },
    downloadFile: async (url) => url,
    async shareRemoteFile({ url, ...file }) {
      const response = await fetch(url);
      await files.shareFile({ ...file, bytes: new Uint8Array(await response.arrayBuffer()) });
    },
    hasFile: (uri) => contentByUri.has(uri),
    deleteFile: (uri) => void contentByUri.delete(uri),
  };
}
