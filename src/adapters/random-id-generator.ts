import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '@/ports/id-generator';

export const RANDOM_ID_GENERATOR: IdGenerator = { createId: () => randomUUID() };
