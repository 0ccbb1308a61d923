import { useState } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Footer } from '@/components/ui/footer';
import { PixelButton } from '@/components/ui/pixel-button';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';
import { useDatePicker } from '@/hooks/use-date-picker';
import type { GroupSave } from '@/hooks/use-group-save';
import { useToday } from '@/hooks/use-today';
import { formatRelativeDate } from '@/utils/format-date';

import { NoteSheet } from './note-sheet';

const STATE_OPTIONS = [
  { state: 'done', icon: 'check-circle' },
  { state: 'in_progress', icon: 'more-horiz' },
] as const;

interface GroupSaveFooterProps {
  groupSave: GroupSave;
  saveLabel: string;
  noteHint: string;
}

export function GroupSaveFooter({ groupSave, saveLabel, noteHint }: GroupSaveFooterProps) {
  const { change, selectedCount, changedCount, updateChange, submit } = groupSave;
  const today = useToday();
  const [openEditor, setOpenEditor] = useState<'state' | 'note' | null>(null);
  const { openPicker, picker } = useDatePicker({
    mode: 'date',
    title: 'Date',
    value: change.date,
    maxDate: today,
    onConfirm: (date) => updateChange({ date }),
  });
  const stateLabel = PROGRESS_STATE_LABELS[change.state];
  const dateLabel = formatRelativeDate(change.date, today);
  const unchangedCount = selectedCount - changedCount;

  return (
    <Footer
      hint={unchangedCount > 0 ? `${unchangedCount} selected already saved this way` : undefined}
    >
      <ChipRow>
        <Chip
          label={stateLabel}
          accessibilityLabel={`Mark as: ${stateLabel}`}
          trailingIcon="expand-more"
          onPress={() => setOpenEditor('state')}
        />
        <Chip
          icon="event"
          label={dateLabel}
          accessibilityLabel={`Date: ${dateLabel}`}
          onPress={openPicker}
        />
        <Chip
          icon="notes"
          label={change.note ? 'Edit note' : 'Add note'}
          isSelected={change.note !== ''}
          onPress={() => setOpenEditor('note')}
        />
      </ChipRow>
      <PixelButton
        label={changedCount > 0 ? saveLabel : 'Save'}
        isDisabled={changedCount === 0}
        onPress={submit}
      />
      {picker}
      {openEditor === 'state' && (
        <ActionMenu
          title="Mark as"
          onClose={() => setOpenEditor(null)}
          actions={STATE_OPTIONS.map(({ state, icon }) => ({
            icon,
            label: PROGRESS_STATE_LABELS[state],
            isSelected: state === change.state,
            onPress: () => updateChange({ state }),
          }))}
        />
      )}
      {openEditor === 'note' && (
        <NoteSheet
          note={change.note}
          hint={noteHint}
          onSubmit={(note) => {
            updateChange({ note });
            setOpenEditor(null);
          }}
        />
      )}
    </Footer>
  );
}
