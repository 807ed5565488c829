import { useEffect } from 'react';

interface Task {
  /** It holds something typed and not saved. */
  dirty: boolean;
  /** Only for what lies over the screens, and would hide the next one. */
  close?: () => void;
}

/** What a parent is in the middle of. An alert can call them away from it at any moment. */
export const openTasks = new Set<Task>();

export function useOpenTask({ dirty, close }: Task): void {
  useEffect(() => {
    const task = { dirty, close };
    openTasks.add(task);
    return () => void openTasks.delete(task);
  }, [dirty, close]);
}
