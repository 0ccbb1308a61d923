import type { Youth } from './documents';

type PersonName = Pick<Youth, 'firstName' | 'lastName'>;

/** Letters that NFD does not decompose, and typographic apostrophes. */
const FOLDED_CHARACTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  '‘': "'",
  '’': "'",
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

// One shared instance: on Hermes, `localeCompare` creates a collator for each call.
const collator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

/** Returns `text` in lower case and without accents, for matching. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? character);
}

/** Compares for display order, ignoring case and accents. */
export function compareText(left: string, right: string): number {
  return collator.compare(left, right);
}

/** Compares by code unit, which gives the same order on every device. */
export function compareCodeUnits(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function comparePersonNames(left: PersonName, right: PersonName): number {
  return compareText(left.lastName, right.lastName) || compareText(left.firstName, right.firstName);
}

export function getFullName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`;
}

/** Returns "1 day" or "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function formatYouthCount(count: number): string {
  return formatCount(count, 'youth', 'youth');
}
