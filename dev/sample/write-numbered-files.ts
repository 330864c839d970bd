import type { FakeFileSystem } from '../fakes/fake-file-system';

/** "Scan 1.pdf" to "Scan <fileCount>.pdf", written in a scattered order, as a file system lists them. */
export function writeNumberedFiles(fileSystem: FakeFileSystem, directoryUri: string, fileCount: number): void {
  const content = new Uint8Array(1_000);
  // 7,919 is prime, so stepping by it visits every number once.
  for (let index = 0; index < fileCount; index++) {
    fileSystem.writeFile(`${directoryUri}/Scan ${((index * 7_919) % fileCount) + 1}.pdf`, content);
  }
}
