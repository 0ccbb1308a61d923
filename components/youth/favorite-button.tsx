import { IconButton } from '@/components/ui/icon-button';

interface FavoriteButtonProps {
  name: string;
  isFavorite: boolean;
  onPress: () => void;
}

export function FavoriteButton({ name, isFavorite, onPress }: FavoriteButtonProps) {
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-border'}
      color={isFavorite ? 'star' : 'textMuted'}
      label={isFavorite ? `Remove ${name} from favorites` : `Add ${name} to favorites`}
      onPress={onPress}
    />
  );
}
