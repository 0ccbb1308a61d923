import { View } from 'react-native';

import { AVATAR_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { Card } from './card';
import { Column } from './column';
import { Row } from './row';

const TITLE_WIDTHS = ['55%', '40%', '65%'] as const;

/** Placeholder rows that fade toward the bottom. It applies the screen's gutter itself. */
export function SkeletonList({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading" aria-busy style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <Row gap="md">
            <View style={styles.avatar} />
            <Column isFlexible>
              <View style={[styles.line, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
              <View style={[styles.line, styles.subtitle]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexShrink: 1, overflow: 'hidden', padding: SPACING.lg },
  avatar: {
    width: AVATAR_SIZE.md,
    height: AVATAR_SIZE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.divider,
  },
  line: { height: SPACING.md, borderRadius: RADIUS.xs, backgroundColor: colors.divider },
  subtitle: { width: '85%', height: SPACING.sm },
}));
