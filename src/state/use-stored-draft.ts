import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { saveSettings } from '@/database/settings';
import type { Drafts } from '@/domain/settings';
import type { SqlDatabase } from '@/ports/sql-database';

import { useDependencies } from './dependencies-context';
import { useLatest } from './use-latest';
import { useErrorReporter } from './use-service-mutation';

const DRAFT_SAVE_DELAY_MS = 400;

function storeDraft<Name extends keyof Drafts>(
  database: SqlDatabase,
  name: Name,
  draft: Drafts[Name] | null,
): Promise<void> {
  return saveSettings(database, { [name]: draft }, 'bookkeeping');
}

/**
 * Keeps `draft` in the setting `name` until the screen leaves the navigation stack. Unmounting alone does not clear it:
 * React also unmounts when Android destroys the activity, for example on a change of font size or language.
 */
export function useStoredDraft<Name extends keyof Drafts>(name: Name, draft: Drafts[Name]): void {
  const navigation = useNavigation();
  const { database } = useDependencies();
  const reportError = useErrorReporter();
  const getDraft = useLatest(draft);
  useEffect(() => {
    const timer = setTimeout(() => storeDraft(database, name, draft).catch(reportError), DRAFT_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [database, draft, name, reportError]);
  useEffect(() => {
    let removalEvent: { defaultPrevented: boolean } | undefined;
    const unsubscribe = navigation.addListener('beforeRemove', (event) => {
      removalEvent = event;
    });
    return () => {
      unsubscribe();
      const isRemoved = removalEvent?.defaultPrevented === false;
      storeDraft(database, name, isRemoved ? null : getDraft()).catch(reportError);
    };
  }, [database, getDraft, name, navigation, reportError]);
}
