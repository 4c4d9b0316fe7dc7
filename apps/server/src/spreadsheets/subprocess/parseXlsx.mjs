// Unlike `/node`, this entry point never unpacks more bytes than the archive's directory declares.
import readXlsxFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { assertCellCount, LimitError, serveTask } from './serveTask.mjs';

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;

/** @param {Buffer} bytes */
async function parseXlsx(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) unpackedBytes += entry.uncompressedSize;
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new LimitError(`unpacked size ${unpackedBytes} exceeds ${MAX_UNPACKED_BYTES} bytes`);
  }

  const sheets = await readXlsxFile(bytes);
  assertCellCount(sheets);
  return sheets;
}

serveTask(parseXlsx);
