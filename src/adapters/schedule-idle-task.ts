/**
 * Runs `task` as soon as no touch, render or native result is waiting. On Android, a timer waits for the next display
 * frame, and does not fire at all while the app is in the background.
 */
export function scheduleIdleTask(task: () => void): void {
  requestIdleCallback(() => task());
}
