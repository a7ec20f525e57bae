const SLICE_DURATION_MS = 8;

/** Runs `steps` to completion, and returns to the event loop after each slice so that screens stay responsive. */
export async function runInSlices(steps: Iterator<void>): Promise<void> {
  let sliceStartedAt = performance.now();
  while (!steps.next().done) {
    if (performance.now() - sliceStartedAt < SLICE_DURATION_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartedAt = performance.now();
  }
}
