import { crc32, inflateRawSync } from 'node:zlib';
import { InvoiceFileError } from '@workforce/domain/invoices/cfdi/errors';
import {
  MAX_UNPACKED_BYTES,
  MAX_UNPACKED_MEGABYTES,
  MAX_ZIP_ENTRY_COUNT,
} from '@workforce/domain/invoices/imports/limits';
import yauzl from 'yauzl';

export interface ZipEntry {
  name: string;
  byteCount: number;
  /** Rejects with an `InvoiceFileError`. */
  readContent(): Promise<Buffer>;
}

function assertZipLimits(entryCount: number, byteCount: number): void {
  if (entryCount > MAX_ZIP_ENTRY_COUNT) {
    const detail = `entry count ${entryCount} exceeds ${MAX_ZIP_ENTRY_COUNT}`;
    throw new InvoiceFileError('ZIP_TOO_MANY_ENTRIES', detail, { maximum: MAX_ZIP_ENTRY_COUNT });
  }
  if (byteCount > MAX_UNPACKED_BYTES) {
    const detail = `the unpacked size exceeds ${MAX_UNPACKED_BYTES} bytes`;
    throw new InvoiceFileError('ZIP_TOO_LARGE', detail, { maxMegabytes: MAX_UNPACKED_MEGABYTES });
  }
}

function rethrowAsFileError(error: Error): never {
  if (error instanceof InvoiceFileError) throw error;
  throw new InvoiceFileError('MALFORMED_ZIP', error.message);
}

/** yauzl's own streams wait in the thread pool behind the file store, and verify no checksum. */
async function readEntry(
  zipFile: yauzl.ZipFile,
  zipContent: Buffer,
  entry: yauzl.Entry,
): Promise<Buffer> {
  if (entry.isEncrypted()) throw new InvoiceFileError('ZIP_IS_ENCRYPTED', 'the entry is encrypted');

  const { fileDataStart } = await zipFile.readLocalFileHeaderPromise(entry, { minimal: true });
  const data = zipContent.subarray(fileDataStart, fileDataStart + entry.compressedSize);
  const content = entry.isCompressed()
    ? inflateRawSync(data, { maxOutputLength: entry.uncompressedSize || 1 })
    : data;
  if (crc32(content) !== entry.crc32) throw new Error('the CRC-32 of the entry does not match');
  return content;
}

async function readEntries(content: Buffer, earlierEntries: ZipEntry[]): Promise<ZipEntry[]> {
  // Decoding also rejects a whole ZIP for one absolute name. No name is used as a path here.
  const zipFile = await yauzl.fromBufferPromise(content, { decodeStrings: false });
  const entryCount = earlierEntries.length + zipFile.entryCount;
  let byteCount = earlierEntries.reduce((sum, entry) => sum + entry.byteCount, 0);
  assertZipLimits(entryCount, byteCount);

  const entries: ZipEntry[] = [];
  for await (const entry of zipFile.eachEntry()) {
    // Entries can overlap, so the ZIP's size does not bound the sum of their compressed sizes.
    const entryByteCount = Math.max(entry.uncompressedSize, entry.compressedSize);
    byteCount += entryByteCount;
    assertZipLimits(entryCount, byteCount);

    const { generalPurposeBitFlag, fileNameRaw, extraFields } = entry;
    entries.push({
      name: yauzl.getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false),
      byteCount: entryByteCount,
      readContent: () => readEntry(zipFile, content, entry).catch(rethrowAsFileError),
    });
  }
  return entries;
}

/** Unpacks nothing. The limits include `earlierEntries`, those of the import's other ZIP files. */
export function listZipEntries(content: Buffer, earlierEntries: ZipEntry[]): Promise<ZipEntry[]> {
  return readEntries(content, earlierEntries).catch(rethrowAsFileError);
}
