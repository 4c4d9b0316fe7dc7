import { InvoiceFileError } from '@workforce/domain/invoices/cfdi/errors';
import type { ReserveQuota } from '../../../quota';
import type { Upload } from './uploads';
import { listZipEntries, type ZipEntry } from './zip';

const MAX_NAME_LENGTH = 200;

/** Directories, and what macOS and Windows add to them. */
const IGNORED_ENTRY_PATTERN = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

/** An uploaded file or a ZIP entry, which gets one result. */
export interface SourceFile extends ZipEntry {
  /** In lower case. An upload's comes from its content, because a picker can give it any name. */
  extension: string;
  /** Of an XML file: the PDF with the same name. */
  pdf?: SourceFile;
}

export const PDF_SIGNATURE = Buffer.from('%PDF-');
const ZIP_SIGNATURE = Buffer.from('PK');

function hasSignature({ readBytes }: Upload, signature: Buffer): boolean {
  return readBytes(0, signature.length).equals(signature);
}

export function sanitizeFileName(name: string): string {
  return name.slice(-MAX_NAME_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, '');
}

function getPairingKey({ name }: SourceFile): string {
  return name.toLowerCase().replace(/\.(xml|pdf)$/, '');
}

function pairPdfs(files: SourceFile[]): SourceFile[] {
  const filesByKey = new Map<string, SourceFile[]>();
  for (const file of files.filter(({ extension }) => ['xml', 'pdf'].includes(extension))) {
    const namesakes = filesByKey.get(getPairingKey(file)) ?? [];
    namesakes.push(file);
    filesByKey.set(getPairingKey(file), namesakes);
  }

  // With a third file of that name, the PDF could be another invoice's.
  for (const namesakes of filesByKey.values()) {
    const xml = namesakes.find(({ extension }) => extension === 'xml');
    const pdf = namesakes.find(({ extension }) => extension === 'pdf');
    if (xml && namesakes.length === 2) xml.pdf = pdf;
  }
  const pairedPdfs = new Set(files.map(({ pdf }) => pdf));
  return files.filter((file) => !pairedPdfs.has(file));
}

function mapUploadToFile(upload: Upload): SourceFile {
  const { name, byteCount, readBytes } = upload;
  const extension = hasSignature(upload, PDF_SIGNATURE) ? 'pdf' : 'xml';
  return { name, extension, byteCount, readContent: async () => readBytes(0, byteCount) };
}

function mapEntryToFile(entry: ZipEntry): SourceFile {
  return { ...entry, extension: /\.(\w+)$/.exec(entry.name)?.[1]?.toLowerCase() ?? 'xml' };
}

/** The loose files, then those of each ZIP. A rejected ZIP is one file that cannot be read. */
export async function listSourceFiles(
  uploads: Upload[],
  reserveEntries: ReserveQuota,
): Promise<SourceFile[]> {
  const zipUploads = uploads.filter((upload) => hasSignature(upload, ZIP_SIGNATURE));
  const looseUploads = uploads.filter((upload) => !hasSignature(upload, ZIP_SIGNATURE));
  const files = pairPdfs(looseUploads.map(mapUploadToFile));

  const allEntries: ZipEntry[] = [];
  for (const upload of zipUploads) {
    try {
      const entries = await listZipEntries(upload, allEntries, reserveEntries);
      allEntries.push(...entries);
      const fileEntries = entries.filter((entry) => !IGNORED_ENTRY_PATTERN.test(entry.name));
      if (fileEntries.length === 0) throw new InvoiceFileError('ZIP_IS_EMPTY', 'has no file');
      files.push(...pairPdfs(fileEntries.map(mapEntryToFile)));
    } catch (error) {
      if (!(error instanceof InvoiceFileError)) throw error;
      const readContent = (): Promise<Buffer> => Promise.reject(error);
      files.push({ name: upload.name, extension: 'xml', byteCount: 0, readContent });
    }
  }
  return files;
}
