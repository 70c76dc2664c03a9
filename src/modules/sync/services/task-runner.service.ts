export interface TaskRunner {
  /** Runs the task now, or again after the run in progress. Resolves when no run is left. */
  requestRun(): Promise<void>;
  /** Runs the task after `delayMs`, in place of any run that is already scheduled. */
  scheduleRun(delayMs: number): void;
  waitUntilIdle(): Promise<void>;
}

/** Runs `task` one run at a time, until `signal` is aborted. */
export function createTaskRunner(
  task: () => Promise<void>,
  signal: AbortSignal,
  onError: (error: unknown) => void,
): TaskRunner {
  let activeRuns: Promise<void> | null = null;
  let isRunRequested = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  signal.addEventListener('abort', () => clearTimeout(timer));

  async function runWhileRequested(): Promise<void> {
    do {
      isRunRequested = false;
      clearTimeout(timer);
      // Deferred, so that `activeRuns` is set before the task can request another run.
      await Promise.resolve().then(task).catch(onError);
    } while (isRunRequested && !signal.aborted);
    activeRuns = null;
  }

  async function requestRun(): Promise<void> {
    if (!signal.aborted) {
      isRunRequested = true;
      activeRuns ??= runWhileRequested();
      await activeRuns;
    }
  }

  return {
    requestRun,
    scheduleRun(delayMs) {
      clearTimeout(timer);
      if (!signal.aborted) {
        timer = setTimeout(requestRun, delayMs);
      }
    },
    async waitUntilIdle() {
      await activeRuns;
    },
  };
}
