import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { countDaysBetween, toIsoDate } from '@/domain/dates';
import type { EpochMs, IsoDate } from '@/domain/documents';
import type { SectionView } from '@/domain/section-view';
import { useNextReminder } from '@/hooks/use-reminders';
import { useToday } from '@/hooks/use-today';
import { formatDayHeading, formatRelativeDate, formatTime } from '@/utils/format-date';

const NO_BREAK_SPACE = '\u00A0';

function formatReminderTime(remindAt: EpochMs, today: IsoDate): string {
  const date = toIsoDate(remindAt);
  const day = countDaysBetween(today, date) === 1 ? 'Tomorrow' : formatDayHeading(date, today);
  const time = `at ${formatTime(remindAt)}`.replace(/\s/g, NO_BREAK_SPACE);
  return `${day} ${time}`;
}

export function NextReminderCard({ view }: { view: SectionView }) {
  const today = useToday();
  const { remindAt, isDue, lastRecordAt } = useNextReminder(view);
  const isOff = remindAt === null;
  const dueText = isOff ? 'Reminders are off' : formatReminderTime(remindAt, today);

  return (
    <Card tone={isOff ? 'violet' : 'yellow'}>
      <Row gap="md">
        <Icon name={isOff ? 'alarm-off' : 'alarm'} size="xl" />
        <Column gap="xxs" isFlexible accessible aria-live="polite">
          <AppText variant="label">Next reminder</AppText>
          <AppText variant="heading">{isDue ? 'Due now' : dueText}</AppText>
          <AppText variant="caption">
            {lastRecordAt === null
              ? "You haven't recorded anything here yet"
              : `Your last record: ${formatRelativeDate(toIsoDate(lastRecordAt), today)}`}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
