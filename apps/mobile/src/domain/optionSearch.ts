import { searchKey } from './search';

const wordsOf = (text: string) =>
  searchKey(text)
    .replace(/[.']/g, '')
    .split(/[\s,،()-]+/)
    .filter(Boolean);

/** Arabic spells a foreign name many ways, which differ in their article, long vowels and g. */
const consonantsOf = (word: string) =>
  word
    .replace(/^ال|ه$/g, '')
    .replace(/[اوي]/g, '')
    .replace(/[غك]/g, 'ج');

type Entry<Item> = Readonly<{ item: Item; names: string[][] }>;

/** Whole names come first, then names that start with the words, then names that hold them. */
function ranked<Item>(entries: readonly Entry<Item>[], words: string[]): Item[] {
  const phrase = words.join(' ');
  const ranks: ((name: string[]) => boolean)[] = [
    (name) => name.join(' ') === phrase,
    (name) => name.join(' ').startsWith(phrase),
    (name) => words.every((word) => name.some((each) => each.includes(word))),
  ];
  const found = ranks.flatMap((fits) => entries.filter(({ names }) => names.some(fits)));
  return [...new Set(found)].map(({ item }) => item);
}

/** An official name holds the everyday one: Islamic Republic of Pakistan. The longest comes first. */
function namedWithin<Item>(entries: readonly Entry<Item>[], words: string[]): Item[] {
  const lengthWithin = (name: string[]) =>
    name.every((word) => words.includes(word)) ? name.join('').length : 0;
  return entries
    .map(({ item, names }) => ({ item, length: Math.max(...names.map(lengthWithin)) }))
    .filter(({ length }) => length > 0)
    .sort((a, b) => b.length - a.length)
    .map(({ item }) => item);
}

function matching<Item>(entries: readonly Entry<Item>[], words: string[]): Item[] {
  const found = ranked(entries, words);
  return found.length > 0 ? found : namedWithin(entries, words);
}

/** Gives a search over items that go by several names. Other spellings are its last resort. */
export function searchByName<Item>(items: readonly Item[], namesOf: (item: Item) => string[]) {
  const spelled = items.map((item) => ({ item, names: namesOf(item).map(wordsOf) }));
  return (query: string): Item[] => {
    const words = wordsOf(query);
    const found = matching(spelled, words);
    if (found.length > 0) return found;
    const sounded = spelled.map(({ item, names }) => ({
      item,
      names: names.map((name) => name.map(consonantsOf)),
    }));
    return matching(sounded, words.map(consonantsOf));
  };
}
