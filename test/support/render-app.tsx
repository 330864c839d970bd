import { timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ComponentProps } from 'react';
import { Modal } from 'react-native';

import { AppProviders } from '@/app-providers';

import type { TestDependencies } from './create-test-dependencies';

configure({ asyncUtilTimeout: 15_000 });

/** The first launch in a file also compiles every module that the app loads. */
const STARTUP_TIMEOUT_MS = 170_000;

// The whole app runs on real timers here: queries, tasks and lists update outside a test's own calls. So React
// schedules those updates as it does on the phone, and tests wait for their results.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Cache expiry timers must not keep the worker process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

/** The routes without the link allowlist, which would reject a start URL that stands for navigation inside the app. */
function getInternalRoutes() {
  const routes = getMockContext('./src/app');
  const keys = routes.keys().filter((key) => !key.includes('+native-intent'));
  return Object.assign((key: string) => routes(key), routes, { keys: () => keys });
}

/** Launches the app and waits for startup. Unmounting it is a force close. */
export async function renderRoutes(dependencies: TestDependencies, routerProps: ComponentProps<typeof ExpoRoot>) {
  const result = render(
    <AppProviders dependencies={dependencies}>
      <ExpoRoot {...routerProps} />
    </AppProviders>,
  );
  await screen.findAllByRole(/heading|button/, {}, { timeout: STARTUP_TIMEOUT_MS });
  return result;
}

/** Launches the app on its real routes, at `url`. */
export function renderApp(dependencies: TestDependencies, url = '/') {
  return renderRoutes(dependencies, { context: getInternalRoutes(), location: url });
}

/** The topmost sheet or dialog, otherwise the screen. No other layer receives touches. */
function getTopLayer() {
  const overlay = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return overlay === undefined ? screen : within(overlay);
}

/** Waits for an enabled control and presses it. Of several matches it takes the last, which is the topmost. */
export async function pressControl(name: string | RegExp, role: string | RegExp = /button|checkbox|switch|radio/) {
  const controls = await waitFor(() => getTopLayer().getAllByRole(role, { name, disabled: false }));
  fireEvent.press(controls.at(-1));
}

export async function typeText(label: string, text: string) {
  const fields = await screen.findAllByLabelText(label);
  fireEvent.changeText(fields.at(-1), text);
}

export async function pressSystemBack({ appLifecycle }: TestDependencies) {
  let isConsumed = false;
  act(() => {
    isConsumed = appLifecycle.pressBack();
  });
  return isConsumed;
}
