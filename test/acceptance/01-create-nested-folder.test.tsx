import { screen } from '@testing-library/react-native';

import { createFolderInApp, getBreadcrumbNames, openFolder } from '@test/support/browser';
import { createTestDependencies } from '@test/support/create-test-dependencies';
import { renderApp } from '@test/support/render-app';

async function createAndOpenNestedFolder() {
  await renderApp(await createTestDependencies());
  await createFolderInApp('A');
  await openFolder('A');
  await createFolderInApp('B');
  await openFolder('B');
}

test('a folder created inside another has the path Root › A › B', async () => {
  await createAndOpenNestedFolder();

  expect(getBreadcrumbNames()).toEqual(['Root', 'A', 'B']);
});

test('the new folder is empty', async () => {
  await createAndOpenNestedFolder();

  expect(await screen.findByText('This folder is empty — add or import items.')).toBeOnTheScreen();
});
