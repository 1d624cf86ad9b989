/** A page in one of Debian's browsers, which Playwright cannot drive. Disposing ends the browser. */
export interface BrowserPage extends AsyncDisposable {
  openUrl: (url: string) => Promise<unknown>;
  /** May resolve before the new document has loaded. */
  startReload: () => Promise<unknown>;
  evaluateExpression: (expression: string) => Promise<unknown>;
  clickElement: (selector: string) => Promise<unknown>;
}

/** `initScript` runs at the start of each document. */
export type BrowserLauncher = (
  environment: Record<string, string>,
  initScript: string,
) => Promise<BrowserPage>;
