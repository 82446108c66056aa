export const FAULTS = ['none', 'dropRequest', 'dropResponse', 'duplicate'] as const;
export type Fault = (typeof FAULTS)[number];

/** Replaces `fetch` with one that applies a queue of faults to the next requests. */
export function installFaultyNetwork() {
  const realFetch = globalThis.fetch;
  let faults: Fault[] = [];
  const duplicates: (() => Promise<Response>)[] = [];

  globalThis.fetch = async (url, options) => {
    const fault = faults.shift() ?? 'none';
    if (fault === 'dropRequest') throw new TypeError('request dropped');
    if (fault === 'duplicate') duplicates.push(() => realFetch(url, { ...options, signal: null }));

    const response = await realFetch(url, options);
    if (fault !== 'dropResponse') return response;
    await response.arrayBuffer();
    throw new TypeError('response dropped');
  };

  return {
    setFaults(nextFaults: Fault[]) {
      faults = [...nextFaults];
    },
    /** Sends the duplicated requests again, late and in reverse order. */
    async deliverDuplicates() {
      for (const resendRequest of duplicates.splice(0).reverse())
        await (await resendRequest()).arrayBuffer();
    },
    uninstall() {
      globalThis.fetch = realFetch;
    },
  };
}
