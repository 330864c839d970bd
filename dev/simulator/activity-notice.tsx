import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeActivityLog } from '../fakes/fake-activity-log';

/** Briefly shows the newest log entry, since no other app opens in the preview. */
export function ActivityNotice({ activityLog }: { activityLog: FakeActivityLog }): ReactNode {
  const { entries } = useStore(activityLog.store);
  const [restoredEntryCount] = useState(entries.length);
  // The text is drawn by CSS, so that a query for the app's text never matches it. The key restarts the animation.
  return (
    entries.length > restoredEntryCount && (
      <div key={entries.length} aria-hidden className="simulator-notice" data-text={entries.at(-1)} />
    )
  );
}
