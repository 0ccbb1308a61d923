import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { Row } from '@/components/ui/row';
import { TimeField } from '@/components/ui/time-field';
import type { QuietHours } from '@/domain/reminders/quiet-hours';

interface QuietHoursPickerProps {
  quietHours: QuietHours;
  onChange: (changes: Partial<QuietHours>) => void;
}

export function QuietHoursPicker({ quietHours, onChange }: QuietHoursPickerProps) {
  const { quietStart, quietEnd } = quietHours;
  return (
    <LabeledGroup label="Quiet hours">
      <Card>
        <Row isWrapping>
          <View style={styles.field}>
            <TimeField
              label="From"
              value={quietStart}
              onChange={(time) => onChange({ quietStart: time })}
            />
          </View>
          <View style={styles.field}>
            <TimeField
              label="Until"
              value={quietEnd}
              onChange={(time) => onChange({ quietEnd: time })}
            />
          </View>
        </Row>
        <AppText variant="caption" color="textMuted">
          {quietStart === quietEnd
            ? 'Both times are the same, so a reminder can arrive at any hour.'
            : 'Reminders wait until these hours end.'}
        </AppText>
      </Card>
    </LabeledGroup>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
