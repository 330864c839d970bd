import type { Clock } from '@/ports/clock';

export const SYSTEM_CLOCK: Clock = { getTime: () => Date.now() };
