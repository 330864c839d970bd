import './preview.css';

import { Suspense, use, type ReactNode } from 'react';

import { AppRoot } from '@/app-root';

import { createPreviewDependencies } from './create-preview-dependencies';
import { listenForEscapeKey } from './press-system-back';
import { SimulatorPanel } from '../simulator/simulator-panel';

const dependenciesPromise = createPreviewDependencies();
void dependenciesPromise.then(listenForEscapeKey);

// The browser's own image drag would cancel a drag that starts on an icon.
document.addEventListener('dragstart', (event) => event.preventDefault());

function Preview(): ReactNode {
  const dependencies = use(dependenciesPromise);
  return (
    <>
      <AppRoot dependencies={dependencies} />
      <SimulatorPanel dependencies={dependencies} />
    </>
  );
}

export function PreviewRoot(): ReactNode {
  return (
    <Suspense>
      <Preview />
    </Suspense>
  );
}
