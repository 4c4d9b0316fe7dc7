import { isUtf8 } from 'node:buffer';
import { constants, crc32, inflateRawSync } from 'node:zlib';
import { InvoiceFileError } from '@workforce/domain/invoices/cfdi/errors';
import {
  MAX_UNPACKED_BYTES,
  MAX_UNPACKED_MEGABYTES,
  MAX_ZIP_ENTRY_COUNT,
} from '@workforce/domain/invoices/imports/limits';
import yauzl from 'yauzl';
import type { ReserveQuota } from '../../../quota';
import type { Upload } from './uploads';

const MAX_NAME_LENGTH = 500;
const UTF8_NAME_FLAG = 0x800;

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

function openZip({ byteCount, readBytes }: Upload): Promise<yauzl.ZipFile> {
  class UploadReader extends yauzl.RandomAccessReader {
    override read(
      buffer: Buffer,
      offset: number,
      length: number,
      position: number,
      callback: (error: null, readByteCount: number) => void,
    ): void {
      setImmediate(callback, null, readBytes(position, position + length).copy(buffer, offset));
    }
  }
  // Decoding also rejects a whole ZIP for one absolute name. No name is used as a path here.
  const options = { decodeStrings: false, autoClose: false };
  return yauzl.fromRandomAccessReaderPromise(new UploadReader(), byteCount, options);
}

function readEntryName({ fileNameRaw, extraFields }: yauzl.Entry): string {
  // macOS and Info-ZIP write UTF-8 names without setting the flag.
  const flags = isUtf8(fileNameRaw) ? UTF8_NAME_FLAG : 0;
  const name = yauzl.getFileNameLowLevel(flags, fileNameRaw, extraFields, false);
  if (name.length > MAX_NAME_LENGTH) throw new Error(`a name's length exceeds ${MAX_NAME_LENGTH}`);
  return name.normalize();
}

/** Keeps only the numbers of `entry`. yauzl's own streams are slower, and verify no checksum. */
function createEntryReader(
  upload: Upload,
  zipFile: yauzl.ZipFile,
  entry: yauzl.Entry,
): ZipEntry['readContent'] {
  const { relativeOffsetOfLocalHeader, compressedSize, uncompressedSize, crc32: checksum } = entry;
  const isEncrypted = entry.isEncrypted();
  const isCompressed = entry.isCompressed();
  const isSupported = entry.canDecodeFileData();

  async function readContent(): Promise<Buffer> {
    if (isEncrypted) throw new InvoiceFileError('ZIP_IS_ENCRYPTED', 'the entry is encrypted');
    if (!isSupported)
      throw new InvoiceFileError('UNSUPPORTED_ZIP_METHOD', 'the method is not Deflate');

    const { fileDataStart } = await zipFile.readLocalFileHeaderPromise(
      { relativeOffsetOfLocalHeader, compressedSize } as yauzl.Entry,
      { minimal: true },
    );
    const data = upload.readBytes(fileDataStart, fileDataStart + compressedSize);
    const chunkSize = uncompressedSize + constants.Z_MIN_CHUNK;
    const content = isCompressed
      ? inflateRawSync(data, { chunkSize, maxOutputLength: uncompressedSize || 1 })
      : data;
    if (crc32(content) !== checksum) throw new Error('the CRC-32 of the entry does not match');
    return content;
  }
  return () => readContent().catch(rethrowAsFileError);
}

/** Unpacks nothing. The limits include `earlierEntries`, those of the import's other ZIP files. */
export async function listZipEntries(
  upload: Upload,
  earlierEntries: ZipEntry[],
  reserveEntries: ReserveQuota,
): Promise<ZipEntry[]> {
  const zipFile = await openZip(upload).catch(rethrowAsFileError);
  const entryCount = earlierEntries.length + zipFile.entryCount;
  let totalByteCount = earlierEntries.reduce((sum, entry) => sum + entry.byteCount, 0);
  assertZipLimits(entryCount, totalByteCount);
  reserveEntries(zipFile.entryCount);

  const entries: ZipEntry[] = [];
  try {
    for await (const entry of zipFile.eachEntry()) {
      // Entries can overlap, so the ZIP's size does not bound the sum of their compressed sizes.
      const byteCount = Math.max(entry.uncompressedSize, entry.compressedSize);
      totalByteCount += byteCount;
      assertZipLimits(entryCount, totalByteCount);

      const readContent = createEntryReader(upload, zipFile, entry);
      entries.push({ name: readEntryName(entry), byteCount, readContent });
    }
  } catch (error) {
    rethrowAsFileError(error as Error);
  }
  return entries;
}
