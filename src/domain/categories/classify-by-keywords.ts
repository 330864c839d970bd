import type { Category } from './category';
import { type CategoryTable, listTableEntries, memoizeLoader } from './category-table';
import { findKeywords, normalizeKeywordText } from './find-keywords';
import {
  loadDecisiveKeywordTable,
  loadMediumKeywordTable,
  loadNeutralWords,
  loadStrongKeywordTable,
  loadWeakKeywordTable,
} from './load-tables';

/** A text to search for keywords. `weight` multiplies the score of each match. */
export type WeightedText = { text: string; weight: number };

/** Words such as "hero" or "island" suggest a game in an app's name, and nothing in `general` text. */
export type Vocabulary = 'app' | 'general';

type KeywordScore = { category: Category; score: number };
type KeywordIndex = { scoresByKeyword: Map<string, KeywordScore[]>; substringKeywords: Set<string> };
type KeywordTier = { table: CategoryTable; score: number; isWholeWordOnly?: boolean };

/** Bounds the work for a title or address of any length. */
const MAX_TEXT_LENGTH = 200;

const DECISIVE_SCORE = 20;
const STRONG_SCORE = 8;
const MEDIUM_SCORE = 3;
const WEAK_SCORE = 1;
const MIN_SCORE = MEDIUM_SCORE;

const KEYWORD_INDEX_GETTERS: Record<Vocabulary, () => KeywordIndex> = {
  app: memoizeLoader(() =>
    buildKeywordIndex([
      { table: loadDecisiveKeywordTable(), score: DECISIVE_SCORE },
      { table: loadStrongKeywordTable(), score: STRONG_SCORE },
      // Brand names contain everyday words by chance: "block" in "Blocket".
      { table: loadMediumKeywordTable(), score: MEDIUM_SCORE, isWholeWordOnly: true },
      { table: loadWeakKeywordTable(), score: WEAK_SCORE, isWholeWordOnly: true },
    ]),
  ),
  general: memoizeLoader(() =>
    buildKeywordIndex([
      { table: loadDecisiveKeywordTable(), score: DECISIVE_SCORE },
      { table: { ...loadStrongKeywordTable(), games: [] }, score: STRONG_SCORE },
      { table: { ...loadMediumKeywordTable(), games: [] }, score: MEDIUM_SCORE },
    ]),
  ),
};

/** Returns the category with the highest keyword score, or `null` on a tie or below `MIN_SCORE`. */
export function classifyByKeywords(texts: WeightedText[], vocabulary: Vocabulary): Category | null {
  const scores = sumScores(texts, KEYWORD_INDEX_GETTERS[vocabulary]());
  const [best, second] = scores.sort((left, right) => right.score - left.score);
  if (best === undefined || best.score < MIN_SCORE || best.score === second?.score) {
    return null;
  }
  return best.category;
}

function buildKeywordIndex(tiers: KeywordTier[]): KeywordIndex {
  // A neutral word scores nothing, and hides the shorter keyword inside it: "exam" in "example".
  const scoresByKeyword = new Map<string, KeywordScore[]>(loadNeutralWords().map((word) => [word, []]));
  const substringKeywords = new Set(loadNeutralWords());
  for (const { table, score, isWholeWordOnly } of tiers) {
    for (const [entry, category] of listTableEntries(table)) {
      const keyword = normalizeKeywordText(entry);
      scoresByKeyword.set(keyword, [...(scoresByKeyword.get(keyword) ?? []), { category, score }]);
      if (!isWholeWordOnly) {
        substringKeywords.add(keyword);
      }
    }
  }
  return { scoresByKeyword, substringKeywords };
}

function sumScores(texts: WeightedText[], { scoresByKeyword, substringKeywords }: KeywordIndex): KeywordScore[] {
  const totals = new Map<Category, number>();
  for (const { text, weight } of texts) {
    for (const keyword of findKeywords(text.slice(0, MAX_TEXT_LENGTH), scoresByKeyword, substringKeywords)) {
      for (const { category, score } of scoresByKeyword.get(keyword) ?? []) {
        totals.set(category, (totals.get(category) ?? 0) + score * weight);
      }
    }
  }
  return Array.from(totals, ([category, score]) => ({ category, score }));
}
