export type PageRange = { offset: number; limit: number };
