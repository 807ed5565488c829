/** Runs a job on request. Requests made while it runs are answered together by one more run. */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let requested = false;

  async function run() {
    try {
      while (requested) {
        requested = false;
        await job();
      }
    } finally {
      running = null;
    }
  }

  return () => {
    requested = true;
    return (running ??= run());
  };
}
