import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Section, Toggle, type SectionProps } from './simulator-controls';
import { pressSystemBack } from '../preview/press-system-back';
import { loadSampleLayout } from '../sample/load-sample-layout';

const SHOWN_ENTRY_COUNT = 5;

export function PhoneSection({ dependencies, closePanel }: SectionProps): ReactNode {
  const { activityLog, appLifecycle, networkStatus } = dependencies;
  const { isOnline } = useStore(networkStatus.store);
  const { entries } = useStore(activityLog.store);
  return (
    <>
      <Section title="Phone">
        <button onClick={() => void loadSampleLayout(dependencies).then(closePanel)}>Load sample layout</button>
        <button onClick={() => pressSystemBack(dependencies)}>System Back (Esc)</button>
        <button onClick={() => appLifecycle.enterForeground()}>Return to the app</button>
        <button onClick={() => location.assign('/')}>Force close and relaunch</button>
        <Toggle label="Online" isChecked={isOnline} onChange={networkStatus.setOnline} />
      </Section>
      <Section title="Opened outside the app">
        {entries.length === 0 && 'Nothing yet'}
        <ol reversed start={entries.length}>
          {entries
            .slice(-SHOWN_ENTRY_COUNT)
            .reverse()
            .map((entry, index) => (
              <li key={index}>{entry}</li>
            ))}
        </ol>
      </Section>
    </>
  );
}
