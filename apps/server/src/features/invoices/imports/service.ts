import { BusinessRuleError } from '@workforce/domain/errors';
import { MAX_ZIP_ENTRY_COUNT } from '@workforce/domain/invoices/imports/limits';
import type { ImportReport, InvoiceImport } from '@workforce/domain/invoices/imports/schemas';
import pLimit from 'p-limit';
import pMap from 'p-map';
import type { CompanyContext } from '../../../database/context';
import { importBatch, previewBatch, splitIntoBatches, type Batch, type ImportRun } from './batches';
import { createQuota } from '../../../quota';
import { createInvoiceIndex } from './invoiceIndex';
import type { BatchResult } from './plans';
import { createReport } from './report';
import { getImport, startImport, updateImport } from './repository';
import { sanitizeFileName, listSourceFiles, type SourceFile } from './sourceFiles';
import type { Upload } from './uploads';

/** One batch is parsed while the store and the database write the two before it. */
const BATCH_CONCURRENCY = 3;

/** Shared by all imports, which bounds their memory and their database connections. */
const runBatchTask = pLimit(BATCH_CONCURRENCY);

/** An entry and its result stay in memory until their import ends. */
const withEntryQuota = createQuota('concurrentImportEntries', 1.25 * MAX_ZIP_ENTRY_COUNT);

/** What `importFiles` would report, without saving anything. */
async function previewFiles(
  run: ImportRun,
  name: string,
  files: SourceFile[],
): Promise<InvoiceImport> {
  const index = createInvoiceIndex();
  const results: BatchResult[] = [];
  for (const batch of splitIntoBatches(files)) {
    const batchResults = await runBatchTask(() => previewBatch(run, batch, index));
    results.push(...batchResults.map(({ invoiceId, ...result }) => result));
  }

  return run.runTransaction(async (context) => ({
    id: run.id,
    status: 'completed',
    name,
    createdAt: context.now.toISOString(),
    fileCount: results.length,
    processedCount: results.length,
    ...(await createReport(context, results)),
  }));
}

async function importBatches(run: ImportRun, files: SourceFile[]): Promise<ImportReport> {
  const startedBatches: Promise<BatchResult[]>[] = [];
  function startBatch(batch: Batch): Promise<BatchResult[]> {
    const previousBatch = startedBatches.at(-1);
    const results = runBatchTask(() => importBatch(run, batch, previousBatch));
    startedBatches.push(results);
    return results;
  }

  try {
    const results = await pMap(splitIntoBatches(files), startBatch, {
      concurrency: BATCH_CONCURRENCY,
    });
    return await run.runTransaction((context) => createReport(context, results.flat()));
  } catch (error) {
    await Promise.allSettled(startedBatches);
    // If this update fails too, the import counts as interrupted once its progress is stale.
    await run
      .runTransaction((context) => updateImport(context, run.id, { status: 'interrupted' }))
      .catch(() => undefined);
    throw error;
  }
}

async function getCompletedImport(context: CompanyContext, id: string): Promise<InvoiceImport> {
  const invoiceImport = await getImport(context, id);
  if (invoiceImport.status === 'completed') return invoiceImport;
  throw new BusinessRuleError('IMPORT_IN_PROGRESS', `import ${id} is running`);
}

/** Continues if the client disconnects. A repeat with the same id returns the first result. */
async function importFiles(
  run: ImportRun,
  name: string,
  files: SourceFile[],
): Promise<InvoiceImport> {
  const { id, runTransaction } = run;
  const isStarted = await runTransaction((context) =>
    startImport(context, { id, name, fileCount: files.length }),
  );
  if (isStarted) {
    const report = JSON.stringify(await importBatches(run, files));
    await runTransaction((context) => updateImport(context, id, { status: 'completed', report }));
  }
  return runTransaction((context) => getCompletedImport(context, id));
}

export function importUploads(
  run: ImportRun,
  uploads: Upload[],
  { dryRun }: { dryRun: boolean },
): Promise<InvoiceImport> {
  const name = sanitizeFileName(uploads[0]?.name ?? '');
  return withEntryQuota(async (reserveEntries) => {
    const files = await listSourceFiles(uploads, reserveEntries);
    return dryRun ? previewFiles(run, name, files) : importFiles(run, name, files);
  });
}
