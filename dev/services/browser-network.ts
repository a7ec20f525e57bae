/** NetInfo listens only to `navigator.connection`, where headless Chromium's offline emulation fires no event. */
export function forwardNetworkEvents(): void {
  const { connection } = navigator as Navigator & { connection?: EventTarget };
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => connection?.dispatchEvent(new Event('change')));
  }
}
