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

/**
 * Gives a search over items that each go by several names. Whole names come first, then names that
 * start with the query, then the rest. Other spellings are tried only when nothing else matches.
 */
export function searchByName<Item>(items: readonly Item[], namesOf: (item: Item) => string[]) {
  const indexed = items.map((item) => ({ item, names: namesOf(item).map(wordsOf) }));
  const named = (fits: (name: string[]) => boolean) =>
    indexed.filter(({ names }) => names.some(fits)).map(({ item }) => item);

  return (query: string): Item[] => {
    const words = wordsOf(query.replace(STATE_TITLE, ''));
    const phrase = words.join(' ');
    const found = new Set([
      ...named((name) => name.join(' ') === phrase),
      ...named((name) => name.join(' ').startsWith(phrase)),
      ...named((name) => words.every((word) => name.some((each) => each.includes(word)))),
    ]);
    if (found.size > 0) return [...found];
    const sounds = words.map(consonantsOf);
    return named((name) => sounds.every((sound) => name.map(consonantsOf).includes(sound)));
  };
}
