import './simulator.css';

import { useState, type ReactNode } from 'react';

import { ActivityNotice } from './activity-notice';
import { AppsSection } from './apps-section';
import { HomeScreenSection } from './home-screen-section';
import { PhoneSection } from './phone-section';
import { PlaylistSection } from './playlist-section';
import { PurchaseSection } from './purchase-section';
import { ShareSection } from './share-section';
import { StorageSection } from './storage-section';
import type { PreviewDependencies } from '../preview/create-preview-dependencies';

const SECTIONS = [
  PhoneSection,
  HomeScreenSection,
  AppsSection,
  ShareSection,
  StorageSection,
  PlaylistSection,
  PurchaseSection,
];

/** Triggers what the phone would, from outside the app's own UI. */
export function SimulatorPanel({ dependencies }: { dependencies: PreviewDependencies }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button className="simulator-tab" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
        Simulator
      </button>
      <ActivityNotice activityLog={dependencies.activityLog} />
      {isOpen && (
        <aside className="simulator" aria-label="Simulator panel">
          {SECTIONS.map((SectionComponent, index) => (
            <SectionComponent key={index} dependencies={dependencies} closePanel={() => setOpen(false)} />
          ))}
        </aside>
      )}
    </>
  );
}
