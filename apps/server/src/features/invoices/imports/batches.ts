import { setImmediate } from 'node:timers/promises';
import type { FileResult } from '@workforce/domain/invoices/imports/schemas';
import type { FileStore } from '../../../adapters/fileStore';
import type { CompanyContext } from '../../../database/context';
import { deleteFiles, storeFiles } from './documentFiles';
import { isDocument, readDocument, type ImportDocument, type ImportingCompany } from './documents';
import type { InvoiceIndex } from './invoiceIndex';
import {
  isWrite,
  mapPlanToResult,
  planDocument,
  planDocuments,
  type BatchResult,
  type DocumentPlan,
} from './plans';
import { updateImport } from './repository';
import { loadInvoiceIndex, saveDocuments } from './saveDocuments';
import type { SourceFile } from './sourceFiles';

export const MAX_BATCH_FILE_COUNT = 250;
const MAX_BATCH_BYTES = 4 * 1024 * 1024;

export interface ImportRun {
  id: string;
  company: ImportingCompany;
  fileStore: FileStore;
  /** As the importing user, whose access each transaction reads anew. */
  runTransaction<Result>(work: (context: CompanyContext) => Promise<Result>): Promise<Result>;
}

export interface Batch {
  files: SourceFile[];
  byteCount: number;
  /** The files of this batch and of all earlier ones. */
  processedCount: number;
}

export function splitIntoBatches(files: SourceFile[]): Batch[] {
  const batches: Batch[] = [];
  let batch: Batch | undefined;
  for (const [index, file] of files.entries()) {
    if (
      !batch ||
      batch.files.length >= MAX_BATCH_FILE_COUNT ||
      batch.byteCount >= MAX_BATCH_BYTES
    ) {
      batch = { files: [], byteCount: 0, processedCount: index };
      batches.push(batch);
    }
    batch.files.push(file);
    batch.byteCount += file.byteCount + (file.pdf?.byteCount ?? 0);
    batch.processedCount++;
  }
  return batches;
}

async function readBatch(run: ImportRun, batch: Batch): Promise<(ImportDocument | FileResult)[]> {
  const items = [];
  for (const file of batch.files) {
    // The event loop serves other requests between files.
    await setImmediate();
    items.push(await readDocument(file, run.company));
  }
  return items;
}

/** Of several plans for one document, the last applies. */
function listResults(items: (ImportDocument | FileResult)[], plans: DocumentPlan[]): BatchResult[] {
  const plansByDocument = new Map(plans.map((plan) => [plan.document, plan]));
  return items.map((item) =>
    isDocument(item) ? mapPlanToResult(plansByDocument.get(item) as DocumentPlan) : item,
  );
}

/** `index` carries the effects of the earlier batches, which are not saved. */
export async function previewBatch(
  run: ImportRun,
  batch: Batch,
  index: InvoiceIndex,
): Promise<BatchResult[]> {
  const items = await readBatch(run, batch);
  const documents = items.filter(isDocument);
  await run.runTransaction((context) => loadInvoiceIndex(context, documents, index));
  return listResults(items, planDocuments(index, documents));
}

/**
 * Stores the files first, without a database connection, so that no invoice lacks its file. Then,
 * after `previousBatch`, it saves the invoices in one transaction, and deletes the unused files.
 */
export async function importBatch(
  run: ImportRun,
  batch: Batch,
  previousBatch: Promise<unknown> | undefined,
): Promise<BatchResult[]> {
  const { fileStore, runTransaction } = run;
  const items = await readBatch(run, batch);
  const documents = items.filter(isDocument);

  // Without the ledger lock, this only spares the files of duplicates from being stored.
  const index = await runTransaction((context) => loadInvoiceIndex(context, documents));
  const firstPlans = documents.map((document) => planDocument(index, document));
  const unsavedDocuments = firstPlans.filter(isWrite).map((plan) => plan.document);
  const files = unsavedDocuments.flatMap(({ xml, pdf }) => (pdf ? [xml, pdf] : [xml]));

  let savedPlans: DocumentPlan[] = [];
  try {
    await storeFiles(fileStore, files);
    await previousBatch;
    // `savedPlans` is set before the commit, which may succeed although it reports an error.
    await runTransaction(async (context) => {
      await updateImport(context, run.id, { processedCount: batch.processedCount });
      savedPlans = await saveDocuments(context, unsavedDocuments);
    });
    return listResults(items, [...firstPlans, ...savedPlans]);
  } finally {
    const usedKeys = new Set(savedPlans.flatMap(({ xmlKey, pdfKey }) => [xmlKey, pdfKey]));
    const unusedFiles = files.filter(({ key }) => !usedKeys.has(key));
    await deleteFiles(fileStore, unusedFiles);
  }
}
