import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { SyncBadge } from '@/components/ui/sync-badge';
import type { Catalog } from '@/domain/catalog';
import type { IsoDate } from '@/domain/documents';
import { findBackDate, findNote, type FeedItem } from '@/domain/feed/feed-item';
import { describeFeedItem, type Authors } from '@/domain/feed/sentences';
import { getAuthorName } from '@/domain/section-view';
import { formatShortDate, formatTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-name';

import { FeedNote } from './feed-notes';

/** What rows need from the section. It keeps its identity across saves, unlike the section's view. */
export interface FeedContext extends Authors {
  catalog: Catalog;
  today: IsoDate;
}

interface FeedSummaryProps {
  item: FeedItem;
  context: FeedContext;
  children?: ReactNode;
}

/** The text of a row: what happened, who recorded it and when, its sync state and its note. */
export function FeedSummary({ item, context, children }: FeedSummaryProps) {
  const { subject, verb, object } = describeFeedItem(item, context.catalog);
  const backDate = findBackDate(item);
  const note = findNote(item);

  return (
    <Column gap="xxs" isFlexible>
      <AppText>
        <AppText variant="bodyStrong">{subject}</AppText> {verb}{' '}
        <AppText variant="bodyStrong">{object}</AppText>
      </AppText>
      <Row gap="xs" isWrapping>
        <AppText variant="caption" color="textMuted">
          {joinDetails([
            getAuthorName(context, item.authorId),
            formatTime(item.recordedAt),
            backDate && `Dated ${formatShortDate(backDate, context.today)}`,
          ])}{' '}
        </AppText>
        <SyncBadge state={item.syncState} />
      </Row>
      {!!note && <FeedNote text={note} />}
      {children}
    </Column>
  );
}
