import type { FileResult } from './schemas';

/** In the order of a summary: problems first. */
export const fileCategories = [
  'rejected',
  'warning',
  'issued',
  'received',
  'creditNote',
  'paymentComplement',
  'draft',
  'attached',
  'duplicate',
  'skipped',
] as const;
export type FileCategory = (typeof fileCategories)[number];

/** A file is in exactly one category, so the counts add up to the number of files. */
export function getFileCategory({ status, code, invoice }: FileResult): FileCategory {
  if (status === 'rejected' || status === 'skipped') return status;
  if (code || !invoice) return 'warning';
  if (status !== 'imported') return status;
  return invoice.type === 'invoice' ? invoice.direction : invoice.type;
}

/** Only the categories that have a file, in the order of `fileCategories`. */
export function groupByCategory(
  files: FileResult[],
): { category: FileCategory; files: FileResult[] }[] {
  return fileCategories
    .map((category) => ({
      category,
      files: files.filter((file) => getFileCategory(file) === category),
    }))
    .filter((group) => group.files.length > 0);
}
