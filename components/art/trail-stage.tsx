import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-theme';

import { EMBLEM_SIZES, RankEmblem, type RankStatus } from './rank-emblem';

const STATUS_LABELS: Record<RankStatus, string> = {
  passed: 'passed',
  current: 'current rank',
  upcoming: 'upcoming',
};

export interface RankStage {
  id: string;
  name: string;
  status: RankStatus;
}

interface TrailStageProps {
  stage: RankStage;
  index: number;
  width: number;
  centerY: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TrailStage({ stage, index, width, centerY, isSelected, onPress }: TrailStageProps) {
  const styles = useStyles();
  const marginTop = centerY - EMBLEM_SIZES.md.length / 2 - BORDER_WIDTH.thick;
  return (
    <Touchable
      role="tab"
      aria-label={`${stage.name}, ${STATUS_LABELS[stage.status]}`}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.stage, { width, marginTop }]}
    >
      <View style={[styles.ring, isSelected && styles.selected]}>
        <RankEmblem index={index} status={stage.status} />
        {stage.status === 'passed' && (
          <View style={styles.checkMark}>
            <Icon name="check" size="xs" color="onSuccess" />
          </View>
        )}
      </View>
      <View style={[styles.label, isSelected && styles.selected]}>
        <AppText
          variant="badge"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          isCentered
        >
          {stage.name}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { alignItems: 'center', gap: SPACING.xxs, paddingHorizontal: SPACING.xxs },
  ring: { padding: BORDER_WIDTH.thick, borderRadius: EMBLEM_SIZES.md.radius + BORDER_WIDTH.thick },
  selected: { backgroundColor: colors.primary },
  checkMark: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    padding: SPACING.xxs,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
  label: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs + SPACING.xxs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surface,
  },
}));
