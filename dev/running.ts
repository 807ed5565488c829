/** A server that the demo or a test run has started. */
export interface Running {
  stop(): Promise<void>;
}

/** For a server that was running before, and is its starter's to stop. */
export const NOTHING_TO_STOP: Running = { stop: async () => undefined };

export const answers = (url: string): Promise<boolean> =>
  fetch(url).then(
    () => true,
    () => false,
  );
