import type { Category } from './category';

/** The name of a folder that the app creates for a category. */
export const CATEGORY_NAMES: Record<Category, string> = {
  social: 'Social',
  media: 'Media',
  games: 'Games',
  tools: 'Tools',
  productivity: 'Productivity',
  shopping: 'Shopping',
  finance: 'Money',
  news: 'News',
  travel: 'Travel',
  food: 'Food',
  health: 'Health',
  education: 'Education',
  sports: 'Sports',
};
