import { CatalogRankEmblem } from '@/components/catalog/catalog-rank-emblem';
import { SegmentedList } from '@/components/lists/segmented-list';
import { Column } from '@/components/ui/column';
import { Screen } from '@/components/ui/screen';
import type { Rank, Requirement } from '@/domain/documents';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';
import {
  listYouthIdsWithNeed,
  listYouthPresets,
  matchesPreset,
} from '@/domain/plan/group-selection';
import { formatNeedCount, listYouthInRank } from '@/domain/plan/requirement-needs';
import { getFullName } from '@/domain/text';
import { getRecord, isRequirementDone, type YouthProgress } from '@/domain/youth-progress';
import { useGroupSave } from '@/hooks/use-group-save';
import { useSection } from '@/hooks/use-section';
import { useSelection } from '@/hooks/use-selection';
import { useToday } from '@/hooks/use-today';
import { joinDetails } from '@/utils/format-name';

import { GroupSaveFooter } from './group-save-footer';
import { PresetChips } from './preset-chips';
import { SelectionHeader } from './selection-header';
import { SelectionRow } from './selection-row';
import { SubjectCard } from './subject-card';

interface GroupRecordFormProps {
  requirement: Requirement;
  rank: Rank;
  onClose: () => void;
}

export function GroupRecordForm({ requirement, rank, onClose }: GroupRecordFormProps) {
  const view = useSection();
  const today = useToday();
  const isDone = (progress: YouthProgress) => isRequirementDone(progress, requirement.id);
  const isInRank = (progress: YouthProgress) => progress.currentRankId === rank.id;
  const openYouth = view.activeYouth.filter((progress) => !isDone(progress));
  const listedYouth = [...openYouth, ...view.activeYouth.filter(isDone)];

  const presets = listYouthPresets(view, rank, requirement.id);
  const idsWithNeed = listYouthIdsWithNeed(view, rank, requirement.id);
  const { selectedIds, toggleId, selectIds } = useSelection(
    openYouth.map(({ youth }) => youth.id),
    idsWithNeed,
  );
  const groupSave = useGroupSave({
    targets: Array.from(selectedIds, (youthId) => ({ youthId, requirementId: requirement.id })),
    hasUnsavedSelection:
      selectedIds.size > 0 && !presets.some((preset) => matchesPreset(selectedIds, preset)),
    formatMessage: (savedCount, { state }) =>
      `${PROGRESS_STATE_LABELS[state]} for ${savedCount} youth: ${requirement.title}`,
    onSaved: onClose,
  });
  const needText = formatNeedCount({
    youthCount: listYouthInRank(view, rank.id).length,
    needCount: idsWithNeed.length,
  });

  return (
    <Screen>
      <SelectionHeader
        title="Group record"
        onBack={onClose}
        selectedCount={selectedIds.size}
        onClear={() => selectIds([])}
      />
      <SegmentedList
        ListHeaderComponent={
          <Column>
            <SubjectCard
              leading={<CatalogRankEmblem rankId={rank.id} />}
              title={requirement.title}
              subtitle={joinDetails([rank.name, needText])}
            />
            <PresetChips presets={presets} selectedIds={selectedIds} onSelect={selectIds} />
          </Column>
        }
        sections={[
          { key: 'rank', data: listedYouth.filter(isInRank) },
          {
            key: 'other',
            title: 'Other ranks',
            data: listedYouth.filter((progress) => !isInRank(progress)),
          },
        ]}
        getKey={({ youth }) => youth.id}
        renderRow={(progress, position) => (
          <SelectionRow
            id={progress.youth.id}
            title={getFullName(progress.youth)}
            details={joinDetails([
              progress.youth.patrolName,
              !isInRank(progress) && progress.currentRank?.name,
            ])}
            hasAvatar
            record={getRecord(progress, requirement.id)}
            today={today}
            isSelected={selectedIds.has(progress.youth.id)}
            position={position}
            onToggle={toggleId}
          />
        )}
      />
      <GroupSaveFooter
        groupSave={groupSave}
        saveLabel={`Save for ${groupSave.changedCount}`}
        noteHint="Each selected youth can read this note."
      />
    </Screen>
  );
}
