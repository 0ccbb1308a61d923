import type { RankDraft } from '@/domain/commands/edit-catalog';
import type { SectionType } from '@/domain/documents';

import { CREW_CATALOG } from './crew';
import { PACK_CATALOG } from './pack';
import { TROOP_CATALOG } from './troop';

export const STARTER_CATALOGS: Record<SectionType, readonly RankDraft[]> = {
  pack: PACK_CATALOG,
  troop: TROOP_CATALOG,
  crew: CREW_CATALOG,
};
