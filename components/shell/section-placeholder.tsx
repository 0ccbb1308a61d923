import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { ErrorState } from '@/components/ui/error-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SkeletonList } from '@/components/ui/skeleton-list';
import { SPACING } from '@/constants/layout';
import { useMembership, useSectionQuery } from '@/hooks/use-section';
import { useConnection, useSyncNow } from '@/hooks/use-sync';

/** Stands in for the open section's content while it is read, downloaded or unavailable. */
export function SectionPlaceholder() {
  const { data, isError, refetch } = useSectionQuery(useMembership().sectionId);
  const connection = useConnection();
  const { syncNow, isSyncing } = useSyncNow();

  if (isError) {
    return (
      <ScrollContent>
        <ErrorState
          title="This section could not be opened"
          message="Your phone's storage did not answer. Nothing is lost."
          onRetry={refetch}
        />
      </ScrollContent>
    );
  }
  if (!data || data.view) return <SkeletonList />;
  if (connection === 'offline' && !isSyncing) {
    return (
      <ScrollContent>
        <ErrorState
          title="Connect once to download this section"
          message="After that it works with no signal."
          onRetry={syncNow}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <Column style={styles.progress}>
        <AppText variant="label" color="textMuted">
          Downloading for use with no signal…
        </AppText>
        <ProgressBar percent={100 * data.downloadProgress} label="Download progress" />
      </Column>
      <SkeletonList />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
