import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];

/** Throws if `bytes` is not text. */
export function decodeText(bytes: Buffer): string {
  // The default `maxBytes` misses a first accent that comes late in a large file.
  return iconv.decode(
    bytes,
    String(chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length }).encoding),
  );
}
