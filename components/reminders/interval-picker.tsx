import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/column';
import { IconButton } from '@/components/ui/icon-button';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { Row } from '@/components/ui/row';
import { MAX_INTERVAL_DAYS, MIN_INTERVAL_DAYS } from '@/domain/reminders/reminder-setting';
import { formatCount } from '@/domain/text';

const PRESET_DAY_COUNTS = [3, 7, 14, 30, 60];

interface IntervalPickerProps {
  intervalDays: number;
  onChange: (intervalDays: number) => void;
}

export function IntervalPicker({ intervalDays, onChange }: IntervalPickerProps) {
  return (
    <LabeledGroup label="Remind me after">
      <Card>
        <Row>
          <IconButton
            icon="remove-circle-outline"
            color="primary"
            label="One day fewer"
            isDisabled={intervalDays <= MIN_INTERVAL_DAYS}
            onPress={() => onChange(intervalDays - 1)}
          />
          <Column gap="xxs" isFlexible accessible aria-live="polite">
            <AppText variant="title" isCentered>
              {formatCount(intervalDays, 'day')}
            </AppText>
            <AppText variant="caption" color="textMuted" isCentered>
              without a record
            </AppText>
          </Column>
          <IconButton
            icon="add-circle-outline"
            color="primary"
            label="One day more"
            isDisabled={intervalDays >= MAX_INTERVAL_DAYS}
            onPress={() => onChange(intervalDays + 1)}
          />
        </Row>
        <Row gap="xs" justify="center" isWrapping>
          {PRESET_DAY_COUNTS.map((dayCount) => (
            <Chip
              key={dayCount}
              label={String(dayCount)}
              accessibilityLabel={formatCount(dayCount, 'day')}
              isSelected={dayCount === intervalDays}
              onPress={() => onChange(dayCount)}
            />
          ))}
        </Row>
      </Card>
    </LabeledGroup>
  );
}
