import { screen } from '@testing-library/react-native';

import { pressControl } from './render-app';

/** In the open folder picker, opens `name`, which must have no subfolders, and confirms it. */
export async function chooseLeafFolder(name: string) {
  await pressControl(name);
  await screen.findByText('No folders inside');
  await pressControl('Choose this folder');
}
