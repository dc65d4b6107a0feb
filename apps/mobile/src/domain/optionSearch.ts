import { searchKey } from './search';

/** Most countries' official names are one of these and the everyday name: State of Qatar, سلطنة عمان. */
const STATE_TITLE =
  /^\s*(?:the )?(?:(?:republic|kingdom|state|sultanate|commonwealth) of (?:the )?|(?:جمهوري|مملك|دول|سلطن)[ةه] )?(?=\S)/i;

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

/** Gives a search over items that go by several names. Other spellings are its last resort. */
export function searchByName<Item>(items: readonly Item[], namesOf: (item: Item) => string[]) {
  const spelled = items.map((item) => ({ item, names: namesOf(item).map(wordsOf) }));
  return (query: string): Item[] => {
    const words = wordsOf(query.replace(STATE_TITLE, ''));
    const found = ranked(spelled, words);
    if (found.length > 0) return found;
    const sounded = spelled.map(({ item, names }) => ({
      item,
      names: names.map((name) => name.map(consonantsOf)),
    }));
    return ranked(sounded, words.map(consonantsOf));
  };
}
