interface SplitContent {
  /** Shorter than requested only if the content is. */
  header: Buffer;
  body: AsyncIterable<Buffer>;
}

/** Reads the first `byteCount` bytes of `content`, whatever the sizes of its chunks. */
export async function splitHeader(
  content: AsyncIterable<Buffer>,
  byteCount: number,
): Promise<SplitContent> {
  const chunks = content[Symbol.asyncIterator]();
  let leadingBytes = Buffer.alloc(0);
  while (leadingBytes.length < byteCount) {
    const { done, value } = await chunks.next();
    if (done) break;
    leadingBytes = Buffer.concat([leadingBytes, value]);
  }

  async function* readBody(): AsyncGenerator<Buffer> {
    yield leadingBytes.subarray(byteCount);
    yield* { [Symbol.asyncIterator]: () => chunks };
  }
  return { header: leadingBytes.subarray(0, byteCount), body: readBody() };
}
