import type { FileEntry } from '@/domain/files/file-entry';
import { createYieldPoint } from '@/domain/long-task';
import type { DeviceStorage } from '@/ports/device-storage';

export type ScannedEntry = { entry: FileEntry; parent: ScannedEntry | null };

/** `root` and everything below it, parents first. Rejects when a directory is unreadable. */
export async function scanEntry(
  deviceStorage: DeviceStorage,
  root: FileEntry,
  signal?: AbortSignal,
): Promise<ScannedEntry[]> {
  const yieldIfDue = createYieldPoint(signal);
  const nodes: ScannedEntry[] = [{ entry: root, parent: null }];
  for (const node of nodes) {
    if (node.entry.isDirectory) {
      for (const entry of await deviceStorage.listDirectory(node.entry.uri)) {
        nodes.push({ entry, parent: node });
      }
      await yieldIfDue();
    }
  }
  return nodes;
}

export function sumSizes(nodes: readonly ScannedEntry[]): number {
  return nodes.reduce((sizeBytes, node) => sizeBytes + (node.entry.sizeBytes ?? 0), 0);
}

type DirectorySummary = { fileCount: number; directoryCount: number; sizeBytes: number };

export async function summarizeDirectory(
  deviceStorage: DeviceStorage,
  directory: FileEntry,
  signal?: AbortSignal,
): Promise<DirectorySummary> {
  const nodes = await scanEntry(deviceStorage, directory, signal);
  const fileCount = nodes.filter((node) => !node.entry.isDirectory).length;
  return { fileCount, directoryCount: nodes.length - fileCount - 1, sizeBytes: sumSizes(nodes) };
}
