export interface PersonName {
  firstName: string;
  lastName: string;
}

/** The text of a single name column. */
export interface FullName {
  text: string;
  /** The last name comes first. */
  isReversed: boolean;
}

/** 2 for names such as "José García López". */
export type LastNameCount = 1 | 2;

const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|filho|neto|j[uú]nior)\.?$/i;
const PARTICLES = new Set(
  `af al bin bint binti da dal dalla das de degli dei del della dem den der des di do dos du el het
  ibn la las le los op st st. te ten ter van vom von zu zum zur 't`.split(/\s+/),
);
/** Joins two last names into one, as in "Ortega y Gasset". A capital letter is an initial. */
const CONJUNCTIONS = new Set(['y', 'e', 'i', 'und']);

function isUpperCase(word: string): boolean {
  return word === word.toUpperCase() && /\p{Lu}{2}/u.test(word);
}

function isParticle(word: string): boolean {
  return PARTICLES.has(word.toLowerCase());
}

function joinWords(firstWords: readonly string[], lastWords: readonly string[]): PersonName {
  return { firstName: firstWords.join(' '), lastName: lastWords.join(' ') };
}

/** Splits "Roy, Émile". */
function splitAtComma(text: string): PersonName | null {
  const parts = text.split(',').map((part) => part.trim());
  const [lastPart, ...firstParts] = parts.filter((part) => !SUFFIX_PATTERN.test(part));
  if (!lastPart || firstParts.length === 0) return null;
  const suffixes = parts.filter((part) => SUFFIX_PATTERN.test(part));
  return { firstName: firstParts.join(' '), lastName: [lastPart, ...suffixes].join(', ') };
}

/** Splits "ROY Émile". A shorter word in capitals may be initials, as in "TJ Brandt". */
function splitByCapitals(words: readonly string[]): PersonName | null {
  const hasSuffix = words.length > 2 && SUFFIX_PATTERN.test(words.at(-1) ?? '');
  const hasCapitalizedLastName = words.some((word) => isUpperCase(word) && word.length > 2);
  if (!hasCapitalizedLastName || hasSuffix || words.every(isUpperCase)) return null;
  const isLastNameWord = (word: string) => isUpperCase(word) || isParticle(word);
  return joinWords(
    words.filter((word) => !isLastNameWord(word)),
    words.filter(isLastNameWord),
  );
}

/** Lists the indexes at which a name starts. Particles, conjunctions and a suffix stay attached. */
function listBoundaries(words: readonly string[], isReversed: boolean): number[] {
  return words.flatMap((word, index) => {
    const previousWord = words[index - 1];
    if (previousWord === undefined) return [];
    // "Al" and "Di" are first names at the start of a name in the usual order.
    const followsParticle = isParticle(previousWord) && (isReversed || index > 1);
    const isJoined = CONJUNCTIONS.has(word) || CONJUNCTIONS.has(previousWord);
    const isSuffix = index > 1 && index === words.length - 1 && SUFFIX_PATTERN.test(word);
    return followsParticle || isJoined || isSuffix ? [] : [index];
  });
}

function splitAtIndex(words: readonly string[], index: number, isReversed: boolean): PersonName {
  const [head, tail] = [words.slice(0, index), words.slice(index)];
  return isReversed ? joinWords(tail, head) : joinWords(head, tail);
}

/**
 * Splits at a comma or by capitals. Otherwise the last name is `lastNameCount` names, each with its
 * particles. With a count of 1, a particle starts the last name ("de la Cruz García").
 */
export function splitFullName(
  { text, isReversed }: FullName,
  lastNameCount: LastNameCount = 1,
): PersonName {
  const words = text.split(/\s+/);
  const markedSplit = splitAtComma(text) ?? splitByCapitals(words);
  if (markedSplit) return markedSplit;

  const boundaries = listBoundaries(words, isReversed);
  const particleIndex = boundaries.find((index) => isParticle(words[index] ?? ''));
  const countedIndex = isReversed
    ? boundaries.slice(0, lastNameCount).at(-1)
    : boundaries.slice(-lastNameCount)[0];
  const index = !isReversed && lastNameCount === 1 ? (particleIndex ?? countedIndex) : countedIndex;
  const defaultIndex = isReversed ? words.length - 1 : 1;
  return splitAtIndex(words, index ?? defaultIndex, isReversed);
}

/** Lists every split that the user may choose. A comma allows only one. */
export function listNameSplits(fullName: FullName): PersonName[] {
  const words = fullName.text.split(/\s+/);
  const commaSplit = splitAtComma(fullName.text);
  if (commaSplit) return [commaSplit];
  return words.slice(1).map((_, index) => splitAtIndex(words, index + 1, fullName.isReversed));
}
