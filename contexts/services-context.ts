import { createContext } from 'react';

import type { AppServices } from '@/services/app-services';

export const ServicesContext = createContext<AppServices | null>(null);
