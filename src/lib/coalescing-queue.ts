export interface CoalescingQueue {
  addKeys: (keys: string[]) => void;
  clearKeys: () => void;
}

/**
 * Collects keys for `delayMs`, then calls `processKey` once for each distinct key. Keys added during a batch
 * wait until it settles, so that a slow network is never given more work than it completes.
 */
export function createCoalescingQueue(
  processKey: (key: string) => Promise<void>,
  delayMs: number,
): CoalescingQueue {
  const pendingKeys = new Set<string>();
  let isDraining = false;

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (pendingKeys.size > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      const batch = [...pendingKeys];
      pendingKeys.clear();
      await Promise.allSettled(batch.map((key) => processKey(key)));
    }
    isDraining = false;
  }

  return {
    addKeys: (keys) => {
      keys.forEach((key) => pendingKeys.add(key));
      if (!isDraining) void drainQueue();
    },
    clearKeys: () => pendingKeys.clear(),
  };
}
