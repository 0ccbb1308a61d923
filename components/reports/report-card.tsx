import { ChoiceCard } from '@/components/ui/choice-card';
import { type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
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
  return <ChoiceCard {...cardProps} leading={<IconTile icon={icon} tone={tone} />} />;
}
