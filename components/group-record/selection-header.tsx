import { ScreenHeader } from '@/components/ui/screen-header';
import { TextButton } from '@/components/ui/text-button';

interface SelectionHeaderProps {
  title: string;
  selectedCount: number;
  onClear: () => void;
  onBack: () => void;
}

export function SelectionHeader({ selectedCount, onClear, ...headerProps }: SelectionHeaderProps) {
  return (
    <ScreenHeader
      {...headerProps}
      actions={selectedCount > 0 && <TextButton label="Clear" onPress={onClear} />}
    />
  );
}
