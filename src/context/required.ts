import { useContext, type Context } from 'react';

/** Reads a context that the layouts above the caller are bound to provide. */
export function useRequired<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (value === null) throw new Error('A screen was rendered outside its provider.');
  return value;
}
