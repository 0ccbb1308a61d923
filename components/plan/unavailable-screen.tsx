import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';

interface UnavailableScreenProps {
  title: string;
  message: string;
  onBack: () => void;
}

/** Replaces a screen whose subject was archived on another device or does not exist yet. */
export function UnavailableScreen({ title, message, onBack }: UnavailableScreenProps) {
  return (
    <Screen>
      <ScreenHeader onBack={onBack} />
      <ScrollContent>
        <EmptyState illustration="signpost" title={title} message={message}>
          <PixelButton label="Go back" onPress={onBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
