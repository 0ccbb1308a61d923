import { SegmentedList } from '@/components/lists/segmented-list';
import { Avatar } from '@/components/ui/avatar';
import { Column } from '@/components/ui/column';
import { Screen } from '@/components/ui/screen';
import { listActiveRequirements } from '@/domain/catalog';
import type { Rank, Requirement } from '@/domain/documents';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';
import { listRequirementPresets } from '@/domain/plan/group-selection';
import { formatCount, getFullName } from '@/domain/text';
import {
  getRankProgress,
  getRecord,
  isRequirementDone,
  type YouthProgress,
} from '@/domain/youth-progress';
import { useGroupSave } from '@/hooks/use-group-save';
import { useSection } from '@/hooks/use-section';
import { useSelection } from '@/hooks/use-selection';
import { useToday } from '@/hooks/use-today';

import { GroupSaveFooter } from './group-save-footer';
import { PresetChips } from './preset-chips';
import { SelectionHeader } from './selection-header';
import { SelectionRow } from './selection-row';
import { SubjectCard } from './subject-card';

interface CatchUpFormProps {
  progress: YouthProgress;
  rank: Rank;
  onClose: () => void;
}

export function CatchUpForm({ progress, rank, onClose }: CatchUpFormProps) {
  const { catalog } = useSection();
  const today = useToday();
  const { youth } = progress;
  const requirements = listActiveRequirements(catalog, rank.id);
  const { doneCount, requirementCount } = getRankProgress(progress, catalog, rank.id);
  const isDone = ({ id }: Requirement) => isRequirementDone(progress, id);
  const openRequirements = requirements.filter((requirement) => !isDone(requirement));

  const { selectedIds, toggleId, selectIds } = useSelection(openRequirements.map(({ id }) => id));
  const groupSave = useGroupSave({
    targets: Array.from(selectedIds, (requirementId) => ({ youthId: youth.id, requirementId })),
    hasUnsavedSelection: selectedIds.size > 0,
    formatMessage: (savedCount, { state }) =>
      `${PROGRESS_STATE_LABELS[state]} for ${youth.firstName}: ${formatCount(savedCount, 'requirement')}`,
    onSaved: onClose,
  });

  return (
    <Screen>
      <SelectionHeader
        title="Record several"
        onBack={onClose}
        selectedCount={selectedIds.size}
        onClear={() => selectIds([])}
      />
      <SegmentedList
        ListHeaderComponent={
          <Column>
            <SubjectCard
              leading={<Avatar id={youth.id} name={getFullName(youth)} />}
              title={getFullName(youth)}
              subtitle={`${rank.name} · ${doneCount} of ${requirementCount} done`}
            />
            <PresetChips
              presets={listRequirementPresets(progress, requirements)}
              selectedIds={selectedIds}
              onSelect={selectIds}
            />
          </Column>
        }
        sections={[
          { key: 'open', data: openRequirements },
          { key: 'done', title: 'Already done', data: requirements.filter(isDone) },
        ]}
        getKey={({ id }) => id}
        renderRow={({ id, title }, position) => (
          <SelectionRow
            id={id}
            title={title}
            record={getRecord(progress, id)}
            today={today}
            isSelected={selectedIds.has(id)}
            position={position}
            onToggle={toggleId}
          />
        )}
      />
      <GroupSaveFooter
        groupSave={groupSave}
        saveLabel={`Save ${groupSave.changedCount}`}
        noteHint={`${youth.firstName} can read this note.`}
      />
    </Screen>
  );
}
