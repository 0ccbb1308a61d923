import { createContext } from 'react';

import type { Membership } from '@/domain/documents';
import type { SectionView } from '@/domain/section-view';

/** The user's membership of the open section. It is known before the section has been read. */
export const MembershipContext = createContext<Membership | null>(null);

export const SectionViewContext = createContext<SectionView | null>(null);
