import { InvoiceFileError } from '@workforce/domain/invoices/cfdi/errors';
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

export function hasSignature(content: Buffer, signature: 'PK' | '%PDF-'): boolean {
  return content.toString('latin1', 0, signature.length) === signature;
}

export function formatFileName(name: string): string {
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

function mapUploadToFile({ name, content }: Upload): SourceFile {
  const extension = hasSignature(content, '%PDF-') ? 'pdf' : 'xml';
  return { name, extension, byteCount: content.length, readContent: async () => content };
}

function mapEntryToFile(entry: ZipEntry): SourceFile {
  return { ...entry, extension: /\.(\w+)$/.exec(entry.name)?.[1]?.toLowerCase() ?? 'xml' };
}

/** The loose files, then those of each ZIP. A rejected ZIP is one file that cannot be read. */
export async function listSourceFiles(uploads: Upload[]): Promise<SourceFile[]> {
  const zipUploads = uploads.filter(({ content }) => hasSignature(content, 'PK'));
  const looseUploads = uploads.filter(({ content }) => !hasSignature(content, 'PK'));
  const files = pairPdfs(looseUploads.map(mapUploadToFile));

  const allEntries: ZipEntry[] = [];
  for (const { name, content } of zipUploads) {
    try {
      const entries = await listZipEntries(content, allEntries);
      allEntries.push(...entries);
      const fileEntries = entries.filter((entry) => !IGNORED_ENTRY_PATTERN.test(entry.name));
      files.push(...pairPdfs(fileEntries.map(mapEntryToFile)));
    } catch (error) {
      if (!(error instanceof InvoiceFileError)) throw error;
      files.push({
        name,
        extension: 'xml',
        byteCount: 0,
        readContent: () => Promise.reject(error),
      });
    }
  }
  return files;
}
