import type { FaqItem } from '@complaints/contracts';

import { fillerWords, synonyms } from './helpVocabulary';
import { searchKey } from './search';

const ARABIC_ARTICLE = /^(?:[وف]?(?:[بك]?ال|لل))(?=..)/;
// At least three letters stay.
const ENDING = /^(.{3,}?)(?:ing|ed|s|اتي|ات|تي|ها|[يكه])$/;

const wordsOf = (text: string): string[] => searchKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];
const withoutArticle = (word: string) => word.replace(ARABIC_ARTICLE, '');
const withoutParticle = (word: string) => word.replace(/^[وفبل](?=...)/, '');
const stemOf = (word: string) => withoutArticle(word).replace(ENDING, '$1');

/** A text's words, also without the particles that Arabic joins to their front. */
const indexOf = (text: string) => [
  ...new Set(wordsOf(text).flatMap((word) => [withoutArticle(word), withoutParticle(word)])),
];

/**
 * Gives a search over both languages. Entries that match more of the query's words come first,
 * and then those that have them, the rarer the better, in their question.
 */
export function helpSearch(faq: readonly FaqItem[]) {
  const fillers = new Set(wordsOf(fillerWords));
  const groups = synonyms.map((line) => wordsOf(line).map(stemOf));
  const entries = faq.map((item) => ({
    item,
    question: indexOf(`${item.questionAr} ${item.questionEn}`),
    whole: indexOf(`${item.questionAr} ${item.questionEn} ${item.answerAr} ${item.answerEn}`),
  }));

  function finderOf(stem: string) {
    const alike = [stem, ...groups.filter((group) => group.includes(stem)).flat()];
    return (words: string[]) => words.some((word) => alike.some((one) => word.startsWith(one)));
  }
  const isKnown = (stem: string) => entries.map(({ whole }) => whole).some(finderOf(stem));

  return (query: string): FaqItem[] => {
    const stems = new Set(
      wordsOf(query)
        .filter((word) => word.length > 1 && !fillers.has(word))
        .map((word) => (isKnown(stemOf(word)) ? word : withoutParticle(word)))
        .map(stemOf)
    );
    if (stems.size === 0) return [...faq];

    const scored = entries.map((entry) => ({ ...entry, matched: 0, weight: 0 }));
    for (const stem of stems) {
      const isIn = finderOf(stem);
      const found = scored.filter(({ whole }) => isIn(whole));
      for (const entry of found) {
        entry.matched++;
        entry.weight += (isIn(entry.question) ? 3 : 1) / found.length;
      }
    }
    return scored
      .filter(({ matched }) => matched > 0)
      .sort((a, b) => b.matched - a.matched || b.weight - a.weight)
      .map(({ item }) => item);
  };
}
