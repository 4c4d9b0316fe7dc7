import type { Observable } from './observable';

export const fileSources = ['camera', 'photoLibrary', 'pdf'] as const;
export type FileSource = (typeof fileSources)[number];

/** An unencrypted copy in the app's cache, which the system can delete at any time. */
export interface LocalFile {
  uri: string;
  /** Undefined for a photo. */
  name?: string;
  mimeType: string;
  byteCount: number;
}

export interface RemoteFile {
  url: string;
  name: string;
  mimeType: string;
}

export class CameraPermissionError extends Error {}

/** Picks and transfers files without loading them into JavaScript. Only a stalled transfer times out. */
export interface LocalFiles {
  /** True while `pickFile` is pending. */
  isPickerOpen: Observable<boolean>;
  /**
   * A photo becomes a reduced JPEG. Resolves to undefined if the user cancels, and rejects with a
   * `CameraPermissionError` if they deny the camera.
   */
  pickFile(source: FileSource): Promise<LocalFile | undefined>;
  /** The photo that the user took or chose after Android ended the app behind the picker. */
  recoverPhoto(): Promise<LocalFile | undefined>;
  openSettings(): Promise<void>;
  /** Sends a PUT, and rejects only if no response arrives. `progress` is from 0 to 1. */
  uploadFile(
    file: LocalFile,
    url: string,
    onProgress: (progress: number) => void,
  ): Promise<{ status: number; body: string }>;
  /** Resolves to the URI of the copy. */
  downloadFile(url: string, name: string): Promise<string>;
  shareRemoteFile(file: RemoteFile): Promise<void>;
  hasFile(uri: string): boolean;
  deleteFile(uri: string): void;
}
