import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { RecordItem } from '@/domain/feed/feed-item';
import { explainBlockedRevert, type Authors } from '@/domain/feed/sentences';
import { getAuthorName } from '@/domain/section-view';
import { createThemedStyles } from '@/hooks/use-theme';

/** With a `label`, the note is secondary to the row and its text is muted. */
export function FeedNote({ label, text }: { label?: string; text: string }) {
  const styles = useStyles();
  const color = label ? 'textMuted' : 'text';
  return (
    <View style={styles.note}>
      <AppText variant="caption" color={color}>
        {!!label && (
          <AppText variant="label" color={color}>
            {label}:{' '}
          </AppText>
        )}
        {text}
      </AppText>
    </View>
  );
}

/** How one revision was merged: the note that it replaced, and why its state did not apply. */
export function MergeNotes({ item, authors }: { item: RecordItem; authors: Authors }) {
  const { replacedNoteRevision: earlier } = item;
  const explanation = explainBlockedRevert(item, authors);
  return (
    <>
      {!!earlier?.note && (
        <FeedNote
          label={`Earlier note, ${getAuthorName(authors, earlier.authorId)}`}
          text={earlier.note}
        />
      )}
      {!!explanation && <FeedNote label="Still done" text={explanation} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    marginTop: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
