import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { sampleFiles } from '../../../test/factories/files';
import { detectFileType } from './fileType';

/** The signature and the IHDR chunk. */
const PNG_HEADER_BYTES = 33;

it('detects content that arrives one byte at a time', async () => {
  const chunks = [...sampleFiles.pdf].map((byte) => Buffer.of(byte));

  const { extension, content } = await detectFileType(Readable.from(chunks), ['pdf']);

  expect([extension, await buffer(content)]).toEqual(['pdf', sampleFiles.pdf]);
});

it('detects a PNG whose metadata is longer than the sample', async () => {
  const metadataChunk = Buffer.alloc(10_000 + 12);
  metadataChunk.write('iCCP', metadataChunk.writeUInt32BE(10_000));
  const content = Readable.from([
    sampleFiles.png.subarray(0, PNG_HEADER_BYTES),
    metadataChunk,
    sampleFiles.png.subarray(PNG_HEADER_BYTES),
  ]);

  expect((await detectFileType(content, ['png'])).extension).toBe('png');
});
