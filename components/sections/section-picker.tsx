import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { StepScene } from '@/components/art/step-scene';
import { ConnectionNotice } from '@/components/sync/connection-notice';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { Column } from '@/components/ui/column';
import { ErrorState } from '@/components/ui/error-state';
import { Footer } from '@/components/ui/footer';
import { PixelButton } from '@/components/ui/pixel-button';
import { PixelHeading } from '@/components/ui/pixel-heading';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/layout';
import { useSectionSummariesQuery } from '@/hooks/use-session';

import { NotSentBanner } from './not-sent-banner';
import { SectionCard } from './section-card';

interface SectionPickerProps {
  actions: ReactNode;
  onOpenSection: (sectionId: string) => void;
  onAddSection: () => void;
  onOpenNotSent: () => void;
}

export function SectionPicker({
  actions,
  onOpenSection,
  onAddSection,
  onOpenNotSent,
}: SectionPickerProps) {
  const { data: summaries, isError, refetch } = useSectionSummariesQuery();

  return (
    <Screen isFullBleed>
      <StepScene>
        <ScreenHeader actions={actions} />
      </StepScene>
      <FlatList
        data={summaries}
        keyExtractor={({ sectionId }) => sectionId}
        renderItem={({ item }) => (
          <SectionCard {...item} onPress={() => onOpenSection(item.sectionId)} />
        )}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="md">
            <PixelHeading>Your sections</PixelHeading>
            <NotSentBanner onOpenNotSent={onOpenNotSent} />
            <ConnectionNotice message="Your sections open from this phone." />
          </Column>
        }
        ListEmptyComponent={
          isError ? (
            <ErrorState
              title="Your sections could not be opened"
              message="Your phone’s storage did not answer. Nothing is lost."
              onRetry={refetch}
            />
          ) : null
        }
      />
      <Footer>
        <PixelButton label="Add a section" icon="add" variant="secondary" onPress={onAddSection} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
});
