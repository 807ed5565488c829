/** An `updatedAt` that wins over the version before, even one stamped by a clock that runs ahead. */
export const stampAfter = (before?: { updatedAt: number }) =>
  Math.max(Date.now(), (before?.updatedAt ?? 0) + 1);
