import type { IdGenerator } from '@/ports/id-generator';

/** Sequential UUIDs. Two generators with different `seed` values never collide. */
export function createFakeIdGenerator(seed = 1): IdGenerator {
  const prefix = `${seed.toString(16).padStart(8, '0')}-0000-4000-8000-`;
  let idCount = 0;
  return { createId: () => prefix + (++idCount).toString(16).padStart(12, '0') };
}
