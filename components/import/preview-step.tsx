import { useState } from 'react';

import { formatCatalogCounts } from '@/components/catalog/format-catalog-counts';
import { CardList, type CardListRow } from '@/components/lists/card-list';
import { ActionMenu } from '@/components/ui/action-menu';
import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/column';
import { Footer } from '@/components/ui/footer';
import { ListRow } from '@/components/ui/list-row';
import { PixelButton } from '@/components/ui/pixel-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextButton } from '@/components/ui/text-button';
import type { DuplicateRow } from '@/domain/roster-import/duplicates';
import type { AddedRow, ImportPreview } from '@/domain/roster-import/import-step';
import type { SkippedRow } from '@/domain/roster-import/parse-rows';
import { listNameSplits, type PersonName } from '@/domain/roster-import/split-name';
import { formatYouthCount, getFullName } from '@/domain/text';
import { useToday } from '@/hooks/use-today';

import { AddedYouthRow } from './added-youth-row';
import { ImportSummary } from './import-summary';

const DUPLICATE_REASONS: Record<DuplicateRow['duplicateOf'], string> = {
  active_youth: 'On your youth list',
  archived_youth: 'In your archived youth',
  earlier_row: 'Repeats an earlier row',
};

function createReasonRow({ rowNumber, label, reason }: SkippedRow): CardListRow {
  return {
    key: String(rowNumber),
    render: () => <ListRow title={label || 'No name'} subtitle={`Row ${rowNumber} · ${reason}`} />,
  };
}

function createDuplicateRow(row: DuplicateRow): CardListRow {
  const reason = DUPLICATE_REASONS[row.duplicateOf];
  return createReasonRow({ rowNumber: row.rowNumber, label: getFullName(row), reason });
}

function listSplits({ fullName }: AddedRow): PersonName[] {
  return fullName ? listNameSplits(fullName) : [];
}

interface PreviewStepProps {
  preview: ImportPreview;
  excludedRowNumbers: ReadonlySet<number>;
  onToggleRow: (rowNumber: number) => void;
  onSplitName: (rowNumber: number, name: PersonName) => void;
  onChangeColumns: () => void;
  onConfirm: (rows: AddedRow[]) => void;
  onClose: () => void;
  onBack: () => void;
}

export function PreviewStep({
  preview: { added, duplicates, skipped, ranks, newRanks },
  excludedRowNumbers,
  onToggleRow,
  onSplitName,
  onChangeColumns,
  onConfirm,
  onClose,
  onBack,
}: PreviewStepProps) {
  const today = useToday();
  const [splitRow, setSplitRow] = useState<AddedRow | null>(null);
  const includedRows = added.filter(({ rowNumber }) => !excludedRowNumbers.has(rowNumber));

  const addedRows = added.map((row) => ({
    key: String(row.rowNumber),
    render: () => (
      <AddedYouthRow
        row={row}
        rankName={ranks.find(({ id }) => id === row.rankId)?.name}
        today={today}
        isIncluded={!excludedRowNumbers.has(row.rowNumber)}
        onToggle={() => onToggleRow(row.rowNumber)}
        onChangeSplit={listSplits(row).length > 1 ? () => setSplitRow(row) : undefined}
      />
    ),
  }));

  return (
    <Screen>
      <ScreenHeader
        title="Preview"
        onBack={onBack}
        actions={
          <TextButton
            label="Columns"
            accessibilityLabel="Change columns"
            onPress={onChangeColumns}
          />
        }
      />
      <CardList
        ListHeaderComponent={
          <Column gap="md">
            <ImportSummary
              addedCount={includedRows.length}
              duplicateCount={duplicates.length}
              leftOutCount={skipped.length + added.length - includedRows.length}
            />
            {newRanks.length > 0 && (
              <Banner
                icon="flag"
                title="Also added to your catalog"
                message={formatCatalogCounts(newRanks)}
              />
            )}
          </Column>
        }
        sections={[
          { key: 'skipped', title: 'Left out', data: skipped.map(createReasonRow) },
          { key: 'added', title: 'To add · last names are in bold', data: addedRows },
          { key: 'duplicates', title: 'Already there', data: duplicates.map(createDuplicateRow) },
        ]}
      />
      {added.length > 0 ? (
        <Footer hint="Untick anyone who is not one of your youth.">
          <PixelButton
            label={`Add ${formatYouthCount(includedRows.length)}`}
            isDisabled={includedRows.length === 0}
            onPress={() => onConfirm(includedRows)}
          />
        </Footer>
      ) : (
        <Footer hint="There is no one new to add.">
          <PixelButton label="Close" variant="secondary" onPress={onClose} />
        </Footer>
      )}
      {splitRow && (
        <ActionMenu
          title="Which is the last name?"
          subtitle={splitRow.fullName?.text}
          actions={listSplits(splitRow).map((name) => ({
            label: name.lastName,
            description: `First name: ${name.firstName}`,
            isSelected: name.lastName === splitRow.lastName,
            onPress: () => onSplitName(splitRow.rowNumber, name),
          }))}
          onClose={() => setSplitRow(null)}
        />
      )}
    </Screen>
  );
}
