import { AppText } from './app-text';

/** The muted line under a title. Renders nothing without `text`. */
export function Caption({ text }: { text: string | undefined }) {
  if (!text) return null;
  return (
    <AppText variant="caption" color="textMuted">
      {text}
    </AppText>
  );
}
