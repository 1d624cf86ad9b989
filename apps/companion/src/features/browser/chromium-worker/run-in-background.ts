/** For an operation whose failure is reported as `loadError`, or means that the page has closed. */
export function runInBackground(operation: Promise<unknown>): void {
  operation.catch(() => undefined);
}
