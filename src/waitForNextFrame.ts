/** Resolves once the views that have been committed are on the screen. */
export function waitForNextFrame(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
}
