import { CancelledError } from '@/domain/errors';
import { FileAccessError, FileExistsError } from '@/domain/files/file-errors';

import { translateFileErrors } from './file-io/translate-file-errors';

/** Replaces the error codes of the storage and picker modules with domain errors. */
export async function translateStorageErrors<Result>(uri: string, operation: Promise<Result>): Promise<Result> {
  try {
    return await translateFileErrors(uri, operation);
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'ERR_ACCESS_DENIED') {
      throw new FileAccessError(uri);
    }
    if (code === 'ERR_FILE_EXISTS') {
      throw new FileExistsError(uri);
    }
    if (code === 'ERR_CANCELLED') {
      throw new CancelledError();
    }
    throw error;
  }
}
