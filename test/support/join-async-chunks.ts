export async function joinAsyncChunks(chunks: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const collectedChunks: Uint8Array[] = [];
  for await (const chunk of chunks) {
    collectedChunks.push(chunk);
  }
  return Buffer.concat(collectedChunks);
}
