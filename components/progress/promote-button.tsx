import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { PixelButton } from '@/components/ui/pixel-button';
import type { YouthProgress } from '@/domain/youth-progress';
import { formatRemainingWork } from '@/utils/format-progress';

interface PromoteButtonProps {
  progress: YouthProgress;
  onPress: () => void;
}

export function PromoteButton({ progress, onPress }: PromoteButtonProps) {
  return (
    <Column>
      <AppText variant="caption" color="textMuted" isCentered>
        {formatRemainingWork(progress)}
      </AppText>
      <PixelButton
        label="Promote to next rank"
        isDisabled={!progress.canPromote}
        onPress={onPress}
      />
    </Column>
  );
}
