const SILENCE_TIMEOUT_MS = 8_000;

interface Subscription {
  remove(): void;
}

/**
 * Subscribes again after 8 s without a value, until the returned function is called. iOS pauses its
 * updates for a golfer who stands still and ends them after an error, but answers a new
 * subscription with a reading. A subscription that fails is retried in the same way.
 */
export function watchWithRestart<Value>(
  subscribe: (onValue: (value: Value) => void) => Promise<Subscription>,
  onValue: (value: Value) => void,
): () => void {
  let subscription: Promise<Subscription | null> = Promise.resolve(null);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function resetTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(restartSubscription, SILENCE_TIMEOUT_MS);
  }

  function handleValue(value: Value): void {
    if (isStopped) return;
    resetTimer();
    onValue(value);
  }

  function restartSubscription(): void {
    const previousSubscription = subscription;
    subscription = subscribe(handleValue).catch(() => null);
    // The subscriptions overlap, so that the receiver stays on while it searches for satellites.
    void subscription.then(async () => (await previousSubscription)?.remove());
    resetTimer();
  }

  restartSubscription();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    void subscription.then((activeSubscription) => activeSubscription?.remove());
  };
}
