import { Sprite } from '@/components/art/sprite';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import type { YouthProgress } from '@/domain/youth-progress';
import { formatRemainingWork } from '@/utils/format-progress';

function getContent({ isFinished, canPromote, currentRankProgress }: YouthProgress) {
  if (isFinished) {
    return {
      tone: 'green',
      sprite: 'trophy',
      message: 'Every requirement of the last rank is done.',
    } as const;
  }
  if (canPromote || currentRankProgress.percent === null) {
    return { tone: 'yellow', sprite: 'star', message: 'Ask a leader about what is next.' } as const;
  }
  return {
    tone: 'violet',
    sprite: 'compass',
    message: 'Show a leader when you can do one.',
  } as const;
}

/** Says what is left before the next rank, or that the trail is complete. */
export function MilestoneCard({ progress }: { progress: YouthProgress }) {
  const { tone, sprite, message } = getContent(progress);
  return (
    <Card tone={tone}>
      <Row gap="md">
        <Sprite name={sprite} />
        <Column gap="xxs" isFlexible>
          <AppText variant="name">
            {progress.isFinished ? 'Trail complete!' : formatRemainingWork(progress)}
          </AppText>
          <AppText variant="caption">{message}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
