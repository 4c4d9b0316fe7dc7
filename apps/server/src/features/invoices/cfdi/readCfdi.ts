import { fork, type ChildProcess } from 'node:child_process';
import type { ErrorDescription } from '@workforce/domain/errors';
import { InvoiceFileError } from '@workforce/domain/invoices/cfdi/errors';
import type { Cfdi } from '@workforce/domain/invoices/cfdi/types';
import pLimit from 'p-limit';
import { parseCfdi } from './parseCfdi';

/** An invoice of about 300 lines. */
const MAX_IN_PROCESS_BYTES = 128 * 1024;
const MAX_HEAP_MB = 256;
const PARSE_TIMEOUT_MS = 20_000;
const IDLE_TIMEOUT_MS = 2000;

type ParserResponse = { cfdi: Cfdi; error?: undefined } | { error: ErrorDescription };

const runExclusively = pLimit(1);
let parserProcess: ChildProcess | undefined;
let stopTimer: NodeJS.Timeout | undefined;

function getParserProcess(): ChildProcess {
  if (!parserProcess?.connected || parserProcess.killed) {
    parserProcess = fork(new URL('parserProcess.ts', import.meta.url), {
      env: {},
      execArgv: ['--import', 'tsx', `--max-old-space-size=${MAX_HEAP_MB}`],
      serialization: 'advanced',
      stdio: 'ignore',
    });
  }
  return parserProcess;
}

function scheduleStop(child: ChildProcess, delayMs: number): void {
  clearTimeout(stopTimer);
  stopTimer = setTimeout(() => child.kill(), delayMs);
}

function parseInChildProcess(bytes: Buffer): Promise<ParserResponse> {
  const child = getParserProcess();
  scheduleStop(child, PARSE_TIMEOUT_MS);

  return new Promise<ParserResponse>((resolve, reject) => {
    child.on('error', reject);
    child.on('message', (response: ParserResponse) => resolve(response));
    child.on('exit', (exitCode, signal) => {
      const detail = `parsing exceeded ${MAX_HEAP_MB} MB or ${PARSE_TIMEOUT_MS} ms`;
      if (signal) resolve({ error: { code: 'XML_TOO_COMPLEX', detail } });
      else reject(new Error(`the parser process exited with code ${exitCode}`));
    });
    child.send(bytes);
  }).finally(() => {
    for (const event of ['error', 'message', 'exit']) child.removeAllListeners(event);
    scheduleStop(child, IDLE_TIMEOUT_MS);
  });
}

/**
 * `parseCfdi` for an uploaded file. A large one is parsed in a child process, because xmldom can
 * block the event loop for seconds and allocate 70 times the file's size.
 */
export async function readCfdi(bytes: Buffer): Promise<Cfdi> {
  if (bytes.length <= MAX_IN_PROCESS_BYTES) return parseCfdi(bytes);

  const response = await runExclusively(() => parseInChildProcess(bytes));
  if (!response.error) return response.cfdi;
  const { code, detail, parameters } = response.error;
  throw new InvoiceFileError(code, detail, parameters);
}
