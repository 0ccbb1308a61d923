interface PersonName {
  firstName: string;
  lastName: string;
}

const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|filho|neto|j[uú]nior)\.?$/i;
const PARTICLES = new Set(
  'al bin da das de del della den der des di do dos du el la le st st. ten ter van von zu'.split(
    ' ',
  ),
);

function isUpperCase(word: string): boolean {
  return word === word.toUpperCase() && /\p{Lu}{2}/u.test(word);
}

function isParticle(word: string): boolean {
  return PARTICLES.has(word.toLowerCase());
}

function joinWords(firstWords: readonly string[], lastWords: readonly string[]): PersonName {
  return { firstName: firstWords.join(' '), lastName: lastWords.join(' ') };
}

/**
 * Splits at a comma ("Roy, Émile"), or by capitals ("ROY Émile"). Otherwise the last name is one
 * word with its particles and suffix, at the end of `fullName` or, if `isReversed`, at its start.
 */
export function splitFullName(fullName: string, isReversed: boolean): PersonName {
  const parts = fullName.split(',').map((part) => part.trim());
  const [lastPart, ...firstParts] = parts.filter((part) => !SUFFIX_PATTERN.test(part));
  if (lastPart && firstParts.length > 0) {
    const suffixes = parts.filter((part) => SUFFIX_PATTERN.test(part));
    return { firstName: firstParts.join(' '), lastName: [lastPart, ...suffixes].join(', ') };
  }

  const words = fullName.split(/\s+/);
  const hasSuffix = words.length > 2 && SUFFIX_PATTERN.test(words.at(-1) ?? '');
  // A shorter word in capitals may be initials, as in "TJ Brandt".
  const hasCapitalizedLastName = words.some((word) => isUpperCase(word) && word.length > 2);
  if (hasCapitalizedLastName && !hasSuffix && !words.every(isUpperCase)) {
    const isLastNameWord = (word: string) => isUpperCase(word) || isParticle(word);
    return joinWords(
      words.filter((word) => !isLastNameWord(word)),
      words.filter(isLastNameWord),
    );
  }

  if (isReversed) {
    const endIndex = Math.min(words.findIndex((word) => !isParticle(word)) + 1, words.length - 1);
    return joinWords(words.slice(endIndex), words.slice(0, endIndex));
  }
  const particleIndex = words.findIndex((word, index) => index > 0 && isParticle(word));
  const startIndex =
    particleIndex > 0 ? particleIndex : Math.max(1, words.length - (hasSuffix ? 2 : 1));
  return joinWords(words.slice(0, startIndex), words.slice(startIndex));
}
