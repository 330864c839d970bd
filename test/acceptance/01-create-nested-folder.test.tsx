import { screen } from '@testing-library/react-native';

import { createFolderInApp, getBreadcrumbNames, openFolder } from '@test/support/browser';
import { createTestDependencies } from '@test/support/create-test-dependencies';
import { renderApp } from '@test/support/render-app';

test('a folder created inside another is empty and has the path Root › A › B', async () => {
  await renderApp(await createTestDependencies());

  await createFolderInApp('A');
  await openFolder('A');
  await createFolderInApp('B');
  await openFolder('B');

  expect(getBreadcrumbNames()).toEqual(['Root', 'A', 'B']);
  expect(screen.getByText('This folder is empty — add or import items.')).toBeOnTheScreen();
});
