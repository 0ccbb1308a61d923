import { assertAdult, type Command } from './command';

export function setFavorite(youthId: string, isFavorite: boolean): Command {
  return ({ view }) => {
    assertAdult(view);
    if (view.favoriteYouthIds.has(youthId) === isFavorite) return [];
    const sectionId = view.section.id;
    const target = { collection: 'favorites', sectionId, id: youthId } as const;
    return isFavorite
      ? [{ ...target, operation: 'set', fields: { sectionId, youthId } }]
      : [{ ...target, operation: 'delete' }];
  };
}
