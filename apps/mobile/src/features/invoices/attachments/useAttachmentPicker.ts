import { assertFileSize } from '@workforce/domain/files/schemas';
import { useDevice, type PickedFile } from '../../../device/device';
import type { LocalFile } from '../../../device/localFiles';

/** Android reports either of the first two, and the last for a file that a mail app saved. */
const XML_MIME_TYPES = ['application/xml', 'text/xml', 'application/octet-stream'];

/** Each resolves to undefined if the user cancels, and rejects a file over the size limit. */
interface AttachmentPicker {
  pickXml(): Promise<PickedFile | undefined>;
  pickPdf(): Promise<LocalFile | undefined>;
}

export function useAttachmentPicker(): AttachmentPicker {
  const { files, localFiles } = useDevice();
  return {
    async pickXml() {
      const file = await files.pickFile(XML_MIME_TYPES);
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
