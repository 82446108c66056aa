import { Mutex } from 'async-mutex';

/** Lets the screen paint first, and sends quick successive taps as one request. */
const PUSH_DELAY_MS = 400;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface SyncSteps {
  push(): Promise<void>;
  pull(): Promise<void>;
  /** Called after every pass. `error` is `null` after a successful one. */
  onSettled(error: unknown): Promise<void>;
}

export interface SyncWorker {
  /** Sends the outbox soon. Call it after a local write. */
  schedulePush(): void;
  /** Sends the outbox and pulls changes now. Never rejects: a failure is retried with backoff. */
  synchronize(): Promise<void>;
  stop(): void;
}

export function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Runs one pass at a time, so that an older pull never overwrites a newer acknowledgment. */
export function createSyncWorker(steps: SyncSteps): SyncWorker {
  const mutex = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queuedPass: Promise<void> | null = null;
  let failureCount = 0;
  let isPullDue = false;
  let isStopped = false;

  function schedulePass(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(queuePass, delayMs);
  }

  async function pushAndPull(): Promise<void> {
    await steps.push();
    if (!isPullDue) return;

    isPullDue = false;
    await steps.pull().catch((error: unknown) => {
      isPullDue = true;
      throw error;
    });
  }

  async function runPass(): Promise<void> {
    queuedPass = null;
    if (isStopped) return;

    clearTimeout(timer);
    const error = await pushAndPull().then(
      () => null,
      (failure: unknown) => failure,
    );
    failureCount = error ? failureCount + 1 : 0;
    if (error) schedulePass(calculateRetryDelayMs(failureCount));
    if (!isStopped) await steps.onSettled(error);
  }

  /** Requests that arrive during a pass share the one that follows it. */
  function queuePass(): Promise<void> {
    queuedPass ??= mutex.runExclusive(runPass);
    return queuedPass;
  }

  return {
    schedulePush: () => schedulePass(PUSH_DELAY_MS),
    synchronize() {
      isPullDue = true;
      return queuePass();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
