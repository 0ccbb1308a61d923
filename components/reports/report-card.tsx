import { ChoiceCard } from '@/components/ui/choice-card';
import { Icon, type IconName } from '@/components/ui/icon';
import { ToneTile } from '@/components/ui/tone-tile';
import type { Tone } from '@/constants/theme';

interface ReportCardProps {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
  isDisabled: boolean;
  onPress: () => void;
}

export function ReportCard({ icon, tone, ...cardProps }: ReportCardProps) {
  return (
    <ChoiceCard
      {...cardProps}
      leading={
        <ToneTile tone={tone}>
          <Icon name={icon} />
        </ToneTile>
      }
    />
  );
}
