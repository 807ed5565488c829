import { createContext } from 'react';
import type { Baby } from '@/lib/records';
import { useRequired } from './required';

export const BabyContext = createContext<Baby | null>(null);

/** The baby that the screens show. */
export const useBaby = () => useRequired(BabyContext);
