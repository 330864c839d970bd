import { randomUUID } from 'expo-crypto';

import { RANDOM_ID_GENERATOR } from './random-id-generator';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));

test('returns a new UUID for each call', () => {
  (randomUUID as jest.Mock).mockReturnValueOnce('first-uuid').mockReturnValueOnce('second-uuid');

  expect([RANDOM_ID_GENERATOR.createId(), RANDOM_ID_GENERATOR.createId()]).toEqual(['first-uuid', 'second-uuid']);
});
