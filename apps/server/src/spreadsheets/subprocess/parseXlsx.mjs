// Unlike `/node`, this entry point never unpacks more bytes than the archive's directory declares.
import readXlsxFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { assertLimit, assertSheetLimits } from './limits.mjs';
import { serveTask } from './serveTask.mjs';

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;

/** @param {Buffer} bytes */
async function parseXlsx(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) unpackedBytes += entry.uncompressedSize;
  assertLimit('unpacked size in bytes', unpackedBytes, MAX_UNPACKED_BYTES);

  const sheets = await readXlsxFile(bytes);
  assertSheetLimits(sheets);
  return sheets;
}

serveTask(parseXlsx);
