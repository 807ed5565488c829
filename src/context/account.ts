import { createContext } from 'react';
import type { User } from '@/lib/records';
import type { Store } from '@/services/store';
import { useRequired } from './required';

export const StoreContext = createContext<Store | null>(null);
export const UserContext = createContext<User | null>(null);

/** The signed-in account's data. */
export const useStore = () => useRequired(StoreContext);
export const useUser = () => useRequired(UserContext);
