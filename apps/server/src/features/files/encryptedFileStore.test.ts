import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createFakeFileStore } from '../../../dev/fakeFileStore';
import { createEncryptedFileStore } from './encryptedFileStore';

function splitIntoChunks(content, chunkSize) {
  const chunkCount = Math.ceil(content.length / chunkSize);
  return Readable.from(
    Array.from({ length: chunkCount }, (_, index) =>
      content.subarray(index * chunkSize, (index + 1) * chunkSize),
    ),
  );
}

/** An encrypted store that holds `content` as `a.pdf`, written and read in chunks of `chunkSize`. */
async function createStore(content = Buffer.from('confidential'), chunkSize = 5) {
  const { contentByKey, ...innerStore } = createFakeFileStore();
  const openedStreams = [];
  async function readFile(key) {
    const storedBytes = contentByKey.get(key);
    openedStreams.push(splitIntoChunks(storedBytes, chunkSize));
    return { byteCount: storedBytes.length, content: openedStreams.at(-1) };
  }

  const store = createEncryptedFileStore({ ...innerStore, readFile }, Buffer.alloc(32));
  await store.writeFile('a.pdf', splitIntoChunks(content, chunkSize));
  return { store, contentByKey, openedStreams };
}

it('returns the written content and its size, for any chunk size', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ maxLength: 100, size: 'max' }),
      fc.integer({ min: 1, max: 50 }),
      async (bytes, chunkSize) => {
        const { store } = await createStore(Buffer.from(bytes), chunkSize);

        const file = await store.readFile('a.pdf');

        expect(await buffer(file.content)).toEqual(Buffer.from(bytes));
        expect(file.byteCount).toBe(bytes.length);
      },
    ),
  ));

it('fails before the last byte when any stored byte is altered', async () => {
  const { store, contentByKey } = await createStore();
  const storedBytes = contentByKey.get('a.pdf');

  for (const index of storedBytes.keys()) {
    contentByKey.set('a.pdf', Buffer.from(storedBytes.with(index, storedBytes[index] ^ 1)));
    const { byteCount, content } = await store.readFile('a.pdf');
    const chunks = [];

    await expect(content.forEach((chunk) => void chunks.push(chunk))).rejects.toThrow();
    expect(Buffer.concat(chunks).length).toBeLessThan(byteCount);
  }
});

it('fails for a stored file that is truncated at any length', async () => {
  const { store, contentByKey } = await createStore();
  const storedBytes = contentByKey.get('a.pdf');

  for (const length of storedBytes.keys()) {
    contentByKey.set('a.pdf', storedBytes.subarray(0, length));

    await expect(store.readFile('a.pdf').then((file) => buffer(file.content))).rejects.toThrow();
  }
});

it('does not decrypt a file that was copied to another key', async () => {
  const { store, contentByKey } = await createStore();
  contentByKey.set('b.pdf', contentByKey.get('a.pdf'));

  const { content } = await store.readFile('b.pdf');

  await expect(buffer(content)).rejects.toThrow('unable to authenticate');
});

it('closes the stored file when the reader is destroyed before its first read', async () => {
  const { store, openedStreams } = await createStore();
  const { content } = await store.readFile('a.pdf');

  await once(content.destroy(), 'close');

  expect(openedStreams[0].destroyed).toBe(true);
});
