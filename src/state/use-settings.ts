import { queryOptions, useQuery } from '@tanstack/react-query';

import { saveSettings, selectSettings } from '@/database/settings';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { SqlReader } from '@/ports/sql-database';

import { useDependencies } from './dependencies-context';
import { DATABASE_QUERY_KEY } from './query-client';
import { useErrorReporter } from './use-service-mutation';

export function createSettingsQuery(reader: SqlReader): ReturnType<typeof queryOptions<Settings>> {
  return queryOptions<Settings>({ queryKey: [DATABASE_QUERY_KEY, 'settings'], queryFn: () => selectSettings(reader) });
}

/** One setting. Startup loads the settings before any screen renders. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { database } = useDependencies();
  const { data } = useQuery({ ...createSettingsQuery(database), select: (settings) => settings[name] });
  return data === undefined ? DEFAULT_SETTINGS[name] : data;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { database } = useDependencies();
  const reportError = useErrorReporter();
  return (changes) => {
    saveSettings(database, changes).catch(reportError);
  };
}
