// Unlike `/node`, this entry point never unpacks more bytes than the archive's directory declares.
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { assertLimit, assertSheetLimits } from './limits';
import { serveTask } from './serveTask';

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;

async function parseXlsx(bytes: Buffer): Promise<Sheet[]> {
  const archive = await yauzl.fromBufferPromise(bytes);
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) unpackedBytes += entry.uncompressedSize;
  assertLimit('unpacked size in bytes', unpackedBytes, MAX_UNPACKED_BYTES);

  const sheets = await readXlsxFile(bytes);
  assertSheetLimits(sheets);
  return sheets;
}

serveTask(parseXlsx);
