import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { InvalidImageError } from '@/domain/appearance/asset-errors';

import { createExpoImageProcessor } from './expo-image-processor';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const loadAsync = Image.loadAsync as jest.Mock;
const saveAsync = jest.fn();
const release = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  loadAsync.mockResolvedValue({ release });
  saveAsync.mockImplementation(async ({ format }) => ({ uri: `file:///cache/output.${format}` }));
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    release,
    renderAsync: async () => ({ release, saveAsync }),
  });
});

function downscaleIcon() {
  return createExpoImageProcessor().downscaleImage('content://photo', { maxSizePx: 384, format: 'png' });
}

test('limits both sides while decoding', async () => {
  await downscaleIcon();

  expect(loadAsync).toHaveBeenCalledWith({ uri: 'content://photo' }, { maxWidth: 384, maxHeight: 384 });
});

test('saves in the requested format', async () => {
  expect(await downscaleIcon()).toBe('file:///cache/output.png');
});

test('rejects an image that cannot be decoded', async () => {
  loadAsync.mockRejectedValue(new Error('decode failed'));

  await expect(downscaleIcon()).rejects.toBeInstanceOf(InvalidImageError);
});

test('rejects an image that does not decode to a bitmap', async () => {
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(() => {
    throw new Error('The drawable cannot be converted to a bitmap');
  });

  await expect(downscaleIcon()).rejects.toBeInstanceOf(InvalidImageError);
});

test('releases the native objects after a failed save', async () => {
  saveAsync.mockRejectedValue(new Error('write failed'));

  await Promise.allSettled([downscaleIcon()]);

  expect(release).toHaveBeenCalledTimes(3);
});
