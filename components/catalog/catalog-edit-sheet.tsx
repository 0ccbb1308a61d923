import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { TextButton } from '@/components/ui/text-button';
import { listActiveRequirements } from '@/domain/catalog';
import { createUniqueRankNameSchema } from '@/domain/catalog-outline';
import type { Command } from '@/domain/commands/command';
import {
  addRanks,
  addRequirements,
  renameRank,
  renameRequirement,
} from '@/domain/commands/edit-catalog';
import type { Rank, Requirement } from '@/domain/documents';
import { MAX_LENGTH, requirementTitleSchema } from '@/domain/fields';
import { formatCount } from '@/domain/text';
import { useCatalogActions, type CatalogItem } from '@/hooks/use-catalog-actions';
import { useSave } from '@/hooks/use-save';
import { useSection } from '@/hooks/use-section';
import { joinDetails } from '@/utils/format-name';

import { TextEntrySheet, type TextEntry } from './text-entry-sheet';

export type CatalogEdit =
  | { type: 'add_rank' }
  | { type: 'add_requirements'; rankId: string }
  | { type: 'edit_rank'; rank: Rank }
  | { type: 'edit_requirement'; requirement: Requirement };

const REQUIREMENT_FIELD = {
  label: 'Requirement',
  schema: requirementTitleSchema,
  maxLength: MAX_LENGTH.requirementTitle,
};

interface CatalogEditSheetProps {
  edit: CatalogEdit;
  /** Called with the edit that follows, or with null to close the sheet. */
  onChange: (edit: CatalogEdit | null) => void;
}

/** One sheet serves every edit, so the keyboard stays open from a new rank to its requirements. */
export function CatalogEditSheet({ edit, onChange }: CatalogEditSheetProps) {
  const { catalog, activeYouth } = useSection();
  const save = useSave();
  const { archiveItem } = useCatalogActions();

  function createRankField(renamedRankId?: string) {
    const schema = createUniqueRankNameSchema(catalog, renamedRankId);
    return { label: 'Rank name', schema, maxLength: MAX_LENGTH.rankName };
  }

  async function saveAndClose(command: Command): Promise<boolean> {
    const writes = await save(command, { message: 'Saved' });
    if (writes) onChange(null);
    return writes !== null;
  }

  function renderArchiveButton(item: CatalogItem, label: string) {
    const archiveAndClose = () => {
      onChange(null);
      archiveItem(item);
    };
    return <TextButton icon="archive" color="danger" label={label} onPress={archiveAndClose} />;
  }

  function describeNewRank(): TextEntry {
    const lastRank = catalog.activeRanks.at(-1);
    return {
      title: 'New rank',
      subtitle: lastRank ? `It comes after ${lastRank.name}.` : 'New youth start here.',
      field: createRankField(),
      submitLabel: 'Create rank',
      onSubmit: async (name) => {
        const [rankWrite] = (await save(addRanks([{ name, requirementTitles: [] }]))) ?? [];
        if (rankWrite) onChange({ type: 'add_requirements', rankId: rankWrite.id });
        return !!rankWrite;
      },
    };
  }

  function describeNewRequirements(rankId: string): TextEntry {
    const requirements = listActiveRequirements(catalog, rankId);
    const lastRequirement = requirements.at(-1);
    return {
      title: 'Add requirements',
      subtitle: joinDetails([
        catalog.rankById.get(rankId)?.name,
        `${formatCount(requirements.length, 'requirement')} so far`,
      ]),
      // Single-line like the rank field: changing `multiline` replaces the native input.
      field: REQUIREMENT_FIELD,
      submitLabel: 'Add',
      onSubmit: async (title) => {
        const writes = await save(addRequirements(rankId, [title]));
        if (writes) AccessibilityInfo.announceForAccessibility('Added');
        return writes !== null;
      },
      children: lastRequirement && (
        <Banner tone="success" message={`${requirements.length}. ${lastRequirement.title}`} />
      ),
    };
  }

  function describeRank(rank: Rank): TextEntry {
    const isInUse = activeYouth.some(({ currentRankId }) => currentRankId === rank.id);
    return {
      title: 'Edit rank',
      field: createRankField(rank.id),
      initialText: rank.name,
      submitLabel: 'Save',
      onSubmit: (name) => saveAndClose(renameRank(rank.id, name)),
      children: isInUse ? (
        <Banner message="Youth are working on this rank. To archive it, move them to another rank first." />
      ) : (
        renderArchiveButton(rank, 'Archive rank')
      ),
    };
  }

  function describeRequirement(requirement: Requirement): TextEntry {
    return {
      title: 'Edit requirement',
      subtitle: catalog.rankById.get(requirement.rankId)?.name,
      field: { ...REQUIREMENT_FIELD, isMultiline: true },
      initialText: requirement.title,
      submitLabel: 'Save',
      onSubmit: (title) => saveAndClose(renameRequirement(requirement.id, title)),
      children: renderArchiveButton(requirement, 'Archive requirement'),
    };
  }

  function describeEdit(): TextEntry {
    switch (edit.type) {
      case 'add_rank':
        return describeNewRank();
      case 'add_requirements':
        return describeNewRequirements(edit.rankId);
      case 'edit_rank':
        return describeRank(edit.rank);
      case 'edit_requirement':
        return describeRequirement(edit.requirement);
    }
  }

  return <TextEntrySheet {...describeEdit()} onClose={() => onChange(null)} />;
}
