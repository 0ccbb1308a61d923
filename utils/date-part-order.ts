import type { DateParts } from '@/domain/youth-form';

const SAMPLE_PARTS: DateParts = { day: '22', month: '11', year: '33' };
const SAMPLE_TIME = Date.UTC(2033, 10, 22);

/** Returns the order in which the device's locale writes the day, month and year. */
export function getDatePartOrder(locale?: string): (keyof DateParts)[] {
  const sampleText = new Intl.DateTimeFormat(locale, { timeZone: 'UTC' }).format(SAMPLE_TIME);
  const getPosition = (part: keyof DateParts) => sampleText.indexOf(SAMPLE_PARTS[part]);
  const parts: (keyof DateParts)[] = ['day', 'month', 'year'];
  return parts.sort((left, right) => getPosition(left) - getPosition(right));
}
