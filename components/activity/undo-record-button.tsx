import { IconButton } from '@/components/ui/icon-button';
import { canUndoItem, type RecordItem } from '@/domain/feed/feed-item';
import { describeRecord, formatSentence } from '@/domain/feed/sentences';
import { useConfirmUndo } from '@/hooks/use-confirm-undo';
import { useMembership } from '@/hooks/use-section';

/** Renders nothing unless the signed-in user can undo `item`. */
export function UndoRecordButton({ item }: { item: RecordItem }) {
  const { userId } = useMembership();
  const confirmUndo = useConfirmUndo();
  if (!canUndoItem(item, userId)) return null;
  return (
    <IconButton
      icon="undo"
      label={`Undo: ${formatSentence(describeRecord(item))}`}
      color="primary"
      onPress={() => confirmUndo([item])}
    />
  );
}
