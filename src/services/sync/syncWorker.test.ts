import { calculateRetryDelayMs, createSyncWorker } from './syncWorker';

function createSteps() {
  return {
    push: jest.fn(async () => {}),
    pull: jest.fn(async () => {}),
    onSettled: jest.fn(async () => {}),
  };
}

describe('createSyncWorker', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('sends quick successive writes in one pass', async () => {
    const steps = createSteps();
    const worker = createSyncWorker(steps);

    worker.schedulePush();
    worker.schedulePush();
    await jest.runAllTimersAsync();

    expect(steps.push).toHaveBeenCalledTimes(1);
  });

  it('retries a failed push until it succeeds', async () => {
    const steps = createSteps();
    steps.push
      .mockRejectedValueOnce(new Error('offline'))
      .mockRejectedValueOnce(new Error('offline'));

    createSyncWorker(steps).schedulePush();
    await jest.runAllTimersAsync();

    expect(steps.push).toHaveBeenCalledTimes(3);
  });

  it('retries a failed pull', async () => {
    const steps = createSteps();
    steps.pull.mockRejectedValueOnce(new Error('offline'));

    await createSyncWorker(steps).synchronize();
    await jest.runAllTimersAsync();

    expect(steps.pull).toHaveBeenCalledTimes(2);
  });

  it('sends nothing after it is stopped', async () => {
    const steps = createSteps();
    const worker = createSyncWorker(steps);

    worker.schedulePush();
    worker.stop();
    await jest.runAllTimersAsync();

    expect(steps.push).not.toHaveBeenCalled();
  });
});

describe('calculateRetryDelayMs', () => {
  it('doubles from one second up to a minute', () => {
    expect([1, 2, 3, 20].map(calculateRetryDelayMs)).toEqual([1_000, 2_000, 4_000, 60_000]);
  });
});
