import { FileNotFoundError, StorageFullError } from '@/domain/errors';

/** Replaces the native module's error codes with domain errors. */
export async function translateFileErrors<Result>(uri: string, operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'ERR_FILE_NOT_FOUND') {
      throw new FileNotFoundError(uri);
    }
    if (code === 'ERR_STORAGE_FULL') {
      throw new StorageFullError(uri);
    }
    throw error;
  }
}
