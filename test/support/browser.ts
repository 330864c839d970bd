import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressControl, typeText } from './render-app';

/** A cell's label is its name, a comma and its details. */
export function findCell(name: string) {
  return screen.findByLabelText(new RegExp(`^${name}, `));
}

export function getCells() {
  return screen.queryAllByLabelText(/^[^,]+, /);
}

export function getCellNames() {
  return getCells().map((cell) => cell.props.accessibilityLabel.split(', ')[0]);
}

export function findFolderTitle(name: string) {
  return screen.findByRole('heading', { name });
}

export function getBreadcrumbNames() {
  return within(screen.getByLabelText('Path'))
    .getAllByRole('button')
    .map((segment) => segment.props.accessibilityLabel);
}

export async function pressCell(name: string) {
  const cell = await findCell(name);
  fireEvent.press(cell);
}

export async function openFolder(name: string) {
  await pressCell(name);
  await findFolderTitle(name);
}

export async function selectItems(...names: string[]) {
  for (const name of names) {
    const cell = await findCell(name);
    fireEvent(cell, 'longPress');
  }
}

export async function createFolderInApp(name: string) {
  await pressControl('Add');
  await pressControl('Folder');
  await typeText('Name', name);
  await pressControl('Create');
}
