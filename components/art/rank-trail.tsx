import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { PixelCanvas } from './pixel-canvas';
import { drawTrailBackdrop } from './scenes';
import { Sky } from './sky';
import { getScrollOffset, getStageWidth, getStageY, TRAIL_HEIGHT } from './trail-layout';
import { TrailSlice } from './trail-slice';
import { TrailStage, type RankStage } from './trail-stage';

interface RankTrailProps {
  /** In catalog order. */
  stages: readonly RankStage[];
  selectedStageId: string;
  onSelectStage: (stageId: string) => void;
  /** A header drawn on the sky, below the status bar. Use the `onScene` color for muted text. */
  children?: ReactNode;
}

/** The ranks as stages on a mountain trail, for the top of a full-bleed screen. */
export function RankTrail({ stages, selectedStageId, onSelectStage, children }: RankTrailProps) {
  const { scheme } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const backdrop = useMemo(
    () => drawTrailBackdrop({ width, height: TRAIL_HEIGHT, scheme }),
    [width, scheme],
  );
  const layout = {
    stageCount: stages.length,
    stageWidth: getStageWidth(stages.length, width, fontScale),
    reachedIndex: stages.filter((stage) => stage.status !== 'upcoming').length - 1,
  };
  const reachedOffset = getScrollOffset(layout, layout.reachedIndex, width);

  // The effect follows a promotion. On mount it runs before layout, so the size change repeats it.
  useEffect(() => {
    scrollView.current?.scrollTo({ x: reachedOffset, animated: false });
  }, [reachedOffset]);

  return (
    <Sky>
      {children}
      <View>
        <PixelCanvas layers={backdrop} width={width} height={TRAIL_HEIGHT} />
        <ScrollView
          ref={scrollView}
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() =>
            scrollView.current?.scrollTo({ x: reachedOffset, animated: false })
          }
          style={StyleSheet.absoluteFill}
        >
          <View role="tablist" aria-label="Ranks" style={styles.stages}>
            {stages.map((stage, index) => (
              <TrailSlice key={stage.id} {...layout} index={index} />
            ))}
            {stages.map((stage, index) => (
              <TrailStage
                key={`stage-${stage.id}`}
                stage={stage}
                index={index}
                width={layout.stageWidth}
                centerY={getStageY(layout, index)}
                isSelected={stage.id === selectedStageId}
                onPress={() => onSelectStage(stage.id)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </Sky>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', alignItems: 'flex-start', overflow: 'hidden' },
});
