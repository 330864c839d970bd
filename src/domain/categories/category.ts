export const CATEGORIES = [
  'social',
  'media',
  'games',
  'tools',
  'productivity',
  'shopping',
  'finance',
  'news',
  'travel',
  'food',
  'health',
  'education',
  'sports',
] as const;

export type Category = (typeof CATEGORIES)[number];
