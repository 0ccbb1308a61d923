import type { ListSection } from '@/components/ui/list-section';

/** Returns the non-empty sections of a list that shows favorites first. Each keeps its order. */
export function groupByFavorite<Item>(
  items: readonly Item[],
  isFavorite: (item: Item) => boolean,
): ListSection<Item>[] {
  const favorites = items.filter(isFavorite);
  const others = items.filter((item) => !isFavorite(item));
  return [
    { key: 'favorites', title: 'Favorites', data: favorites },
    { key: 'others', title: favorites.length > 0 ? 'Everyone else' : undefined, data: others },
  ].filter(({ data }) => data.length > 0);
}
