/** No other browser has the `standalone` property. */
export function isIosSafari(navigator: Navigator): boolean {
  return 'standalone' in navigator;
}
