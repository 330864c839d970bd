import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { saveSettings } from '@/database/settings';
import type { EditorDraft } from '@/domain/item-edit';
import type { SqlDatabase } from '@/ports/sql-database';
import { useDependencies } from '@/state/dependencies-context';
import { useErrorReporter } from '@/state/use-service-mutation';

const DRAFT_SAVE_DELAY_MS = 400;

function storeDraft(database: SqlDatabase, editorDraft: EditorDraft | null): Promise<void> {
  return saveSettings(database, { editorDraft }, 'bookkeeping');
}

/**
 * Keeps `draft` in the database until the editor leaves the navigation stack. Unmounting alone does not clear it:
 * React also unmounts when Android destroys the activity, for example on a change of font size or language.
 */
export function useStoredDraft(draft: EditorDraft | null): void {
  const navigation = useNavigation();
  const { database } = useDependencies();
  const reportError = useErrorReporter();
  useEffect(() => {
    const timer = setTimeout(() => storeDraft(database, draft).catch(reportError), DRAFT_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [database, draft, reportError]);
  useEffect(() => {
    let removalEvent: { defaultPrevented: boolean } | undefined;
    const unsubscribe = navigation.addListener('beforeRemove', (event) => {
      removalEvent = event;
    });
    return () => {
      unsubscribe();
      if (removalEvent?.defaultPrevented === false) {
        storeDraft(database, null).catch(reportError);
      }
    };
  }, [database, navigation, reportError]);
}
