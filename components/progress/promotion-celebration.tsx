import { Animated, StyleSheet, View } from 'react-native';

import { ConfettiBurst } from '@/components/art/confetti-burst';
import { CatalogRankEmblem } from '@/components/catalog/catalog-rank-emblem';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { PixelText } from '@/components/ui/pixel-text';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { getFullName } from '@/domain/text';
import type { Promotion } from '@/hooks/use-promotion';
import { useSlideIn } from '@/hooks/use-slide-in';
import { createThemedStyles } from '@/hooks/use-theme';

/** The last child of a `Screen`. Screen readers skip it, because the toast announces the promotion. */
export function PromotionCelebration({ promotion }: { promotion: Promotion | null }) {
  return promotion && <Celebration key={promotion.youth.id} {...promotion} />;
}

function Celebration({ youth, rank }: Promotion) {
  const styles = useStyles();
  const offset = useSlideIn(SPACING.xxl);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Animated.View style={[styles.container, { transform: [{ translateY: offset }] }]}>
        <Card tone="violet" style={styles.card}>
          <PixelText>Rank up!</PixelText>
          <CatalogRankEmblem rankId={rank.id} size="lg" />
          <Column gap="xxs">
            <AppText variant="title" isCentered>
              {rank.name}
            </AppText>
            <AppText isCentered>{getFullName(youth)}</AppText>
          </Column>
        </Card>
      </Animated.View>
      <ConfettiBurst />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    paddingBottom: SIZE.toastClearance,
    backgroundColor: colors.scrim,
  },
  container: { width: '100%', maxWidth: SIZE.maxDialogWidth },
  card: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.xl },
}));
