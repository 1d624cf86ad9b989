/** A browser cannot embed arbitrary sites, so the web build shows the desktop's Chromium instead. */
export const DeviceWebView = null;
