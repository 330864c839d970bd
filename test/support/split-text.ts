export async function* splitText(text: string, chunkSize: number) {
  for (let start = 0; start < text.length; start += chunkSize) {
    yield text.slice(start, start + chunkSize);
  }
}
