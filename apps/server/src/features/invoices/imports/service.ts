import { BusinessRuleError } from '@workforce/domain/errors';
import type { ImportReport, InvoiceImport } from '@workforce/domain/invoices/imports/schemas';
import pMap from 'p-map';
import type { CompanyContext } from '../../../database/context';
import { importBatch, previewBatch, splitIntoBatches, type ImportRun } from './batches';
import { createInvoiceIndex } from './invoiceIndex';
import type { BatchResult } from './plans';
import { createReport } from './report';
import { getImport, startImport, updateImport } from './repository';
import { createSemaphore } from './semaphore';
import { formatFileName, listSourceFiles, type SourceFile } from './sourceFiles';
import type { Upload } from './uploads';

/** One batch is parsed while the store and the database write the two before it. */
const BATCH_CONCURRENCY = 3;

/** Shared by all imports, which bounds their memory and their database connections. */
const runBatchTask = createSemaphore(BATCH_CONCURRENCY);

function getImportName(uploads: Upload[]): string {
  return formatFileName(uploads[0]?.name ?? '');
}

/** What `importFiles` would report, without saving anything. */
export async function previewFiles(run: ImportRun, uploads: Upload[]): Promise<InvoiceImport> {
  const index = createInvoiceIndex();
  const results: BatchResult[] = [];
  for (const batch of splitIntoBatches(await listSourceFiles(uploads))) {
    const batchResults = await runBatchTask(() => previewBatch(run, batch, index));
    results.push(...batchResults.map(({ invoiceId, ...result }) => result));
  }

  return run.runTransaction(async (context) => ({
    id: run.id,
    status: 'completed',
    name: getImportName(uploads),
    createdAt: context.now.toISOString(),
    fileCount: results.length,
    processedCount: results.length,
    ...(await createReport(context, results)),
  }));
}

async function importBatches(run: ImportRun, files: SourceFile[]): Promise<ImportReport> {
  let lastBatch = Promise.resolve<BatchResult[]>([]);
  try {
    const results = await pMap(
      splitIntoBatches(files),
      (batch) => {
        const previousBatch = lastBatch;
        lastBatch = runBatchTask(() => importBatch(run, batch, previousBatch));
        return lastBatch;
      },
      { concurrency: BATCH_CONCURRENCY },
    );
    return await run.runTransaction((context) => createReport(context, results.flat()));
  } catch (error) {
    // If this update fails too, the import counts as interrupted once its progress is stale.
    await Promise.allSettled([
      lastBatch,
      run.runTransaction((context) => updateImport(context, run.id, { status: 'interrupted' })),
    ]);
    throw error;
  }
}

async function getCompletedImport(context: CompanyContext, id: string): Promise<InvoiceImport> {
  const invoiceImport = await getImport(context, id);
  if (invoiceImport.status === 'completed') return invoiceImport;
  throw new BusinessRuleError('IMPORT_IN_PROGRESS', `import ${id} is running`);
}

/** Continues if the client disconnects. A repeat with the same id returns the first result. */
export async function importFiles(run: ImportRun, uploads: Upload[]): Promise<InvoiceImport> {
  const { id, runTransaction } = run;
  const files = await listSourceFiles(uploads);
  const isStarted = await runTransaction((context) =>
    startImport(context, { id, name: getImportName(uploads), fileCount: files.length }),
  );
  if (isStarted) {
    const report = JSON.stringify(await importBatches(run, files));
    await runTransaction((context) => updateImport(context, id, { status: 'completed', report }));
  }
  return runTransaction((context) => getCompletedImport(context, id));
}
