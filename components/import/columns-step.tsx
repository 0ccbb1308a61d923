import { useMemo, useState } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { PixelButton } from '@/components/ui/pixel-button';
import { StepScreen } from '@/components/ui/step-screen';
import { PATROL_LABELS } from '@/domain/labels';
import {
  assignColumn,
  hasNameColumns,
  isCompleteMatch,
  ROSTER_FIELDS,
  type ColumnMatch,
  type RosterField,
} from '@/domain/roster-import/columns';
import { listColumns, type ColumnSummary, type RosterTable } from '@/domain/roster-import/table';
import { useSection } from '@/hooks/use-section';

const UNUSED_LABEL = 'Not used';

function describeMissingColumns(columns: ColumnMatch): string {
  return hasNameColumns(columns)
    ? 'Choose the column with birth dates.'
    : 'Choose the first and last name, or a full name.';
}

interface ColumnsStepProps {
  table: RosterTable;
  initialColumns: ColumnMatch;
  onAnswer: (columns: ColumnMatch) => void;
  onBack: () => void;
}

export function ColumnsStep({ table, initialColumns, onAnswer, onBack }: ColumnsStepProps) {
  const { section } = useSection();
  const [columns, setColumns] = useState(initialColumns);
  const [openColumn, setOpenColumn] = useState<ColumnSummary | null>(null);
  const summaries = useMemo(() => listColumns(table), [table]);
  const isComplete = isCompleteMatch(columns);

  const labelByField: Record<RosterField, string> = {
    firstName: 'First name',
    lastName: 'Last name',
    fullName: 'Full name',
    reversedFullName: 'Full name, last name first',
    birthDate: 'Birth date',
    rank: 'Rank',
    patrol: PATROL_LABELS[section.type],
  };
  const getLabel = (field: RosterField | null) => (field ? labelByField[field] : UNUSED_LABEL);
  const findField = ({ index }: ColumnSummary) =>
    ROSTER_FIELDS.find((field) => columns[field] === index) ?? null;

  return (
    <StepScreen
      title="Match the columns"
      description="Tap a column to say what it holds."
      onBack={onBack}
      footer={
        <>
          {!isComplete && (
            <AppText variant="caption" color="textMuted" isCentered>
              {describeMissingColumns(columns)}
            </AppText>
          )}
          <PixelButton
            label="Continue"
            isDisabled={!isComplete}
            onPress={() => onAnswer(columns)}
          />
        </>
      }
    >
      <ListCard>
        {summaries.map((summary) => {
          const field = findField(summary);
          return (
            <ListRow
              key={summary.index}
              title={summary.heading}
              accessibilityLabel={`${summary.heading}, such as ${summary.sampleValues[0]}: ${getLabel(field)}`}
              trailing={
                field ? (
                  <Badge tone="green" label={getLabel(field)} />
                ) : (
                  <AppText variant="caption" color="textMuted">
                    {UNUSED_LABEL}
                  </AppText>
                )
              }
              onPress={() => setOpenColumn(summary)}
            >
              <AppText variant="caption" color="textMuted" numberOfLines={2}>
                {summary.sampleValues.join(', ')}
              </AppText>
            </ListRow>
          );
        })}
      </ListCard>
      {openColumn && (
        <ActionMenu
          title={`What is in ${openColumn.heading}?`}
          subtitle={openColumn.sampleValues.join(', ')}
          actions={[...ROSTER_FIELDS, null].map((field) => ({
            label: getLabel(field),
            isSelected: field === findField(openColumn),
            onPress: () => setColumns(assignColumn(columns, openColumn.index, field)),
          }))}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </StepScreen>
  );
}
