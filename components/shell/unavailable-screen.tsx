import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';

import { MessageScreen } from './message-screen';

interface UnavailableScreenProps {
  title: string;
  message: string;
  onBack: () => void;
}

/** Replaces a screen whose subject was archived on another device or does not exist yet. */
export function UnavailableScreen({ title, message, onBack }: UnavailableScreenProps) {
  return (
    <MessageScreen onBack={onBack}>
      <EmptyState illustration="signpost" title={title} message={message}>
        <PixelButton label="Go back" onPress={onBack} />
      </EmptyState>
    </MessageScreen>
  );
}
