import { assertFileSize } from '@workforce/domain/files/schemas';
import { useDevice, type PickedFile } from '../../../device/device';
import type { LocalFile } from '../../../device/localFiles';

/** Each resolves to undefined if the user cancels, and rejects a file over the size limit. */
interface AttachmentPicker {
  pickXml(): Promise<PickedFile | undefined>;
  pickPdf(): Promise<LocalFile | undefined>;
}

export function useAttachmentPicker(): AttachmentPicker {
  const { files, localFiles } = useDevice();
  return {
    async pickXml() {
      // An XML has whichever MIME type the app that saved it chose.
      const file = await files.pickFile(['*/*']);
      if (file) assertFileSize(file.content.size);
      return file;
    },
    async pickPdf() {
      const file = await localFiles.pickFile('pdf');
      if (file) assertFileSize(file.byteCount);
      return file;
    },
  };
}
