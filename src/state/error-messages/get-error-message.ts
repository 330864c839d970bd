import { getAppErrorMessage } from './app-error-messages';
import { getBackupErrorMessage } from './backup-error-messages';
import { getCommonErrorMessage } from './common-error-messages';
import { getFileErrorMessage } from './file-error-messages';
import { getImportErrorMessage } from './import-error-messages';
import { getPlaylistErrorMessage } from './playlist-error-messages';
import { getStyleErrorMessage } from './style-error-messages';
import { getTreeErrorMessage } from './tree-error-messages';

/** The text that users see for `error`. An error's own message is technical and never shown in its place. */
export function getErrorMessage(error: unknown): string {
  return (
    getTreeErrorMessage(error) ??
    getAppErrorMessage(error) ??
    getImportErrorMessage(error) ??
    getStyleErrorMessage(error) ??
    getFileErrorMessage(error) ??
    getPlaylistErrorMessage(error) ??
    getBackupErrorMessage(error) ??
    getCommonErrorMessage(error) ??
    'Something went wrong. Please try again.'
  );
}
