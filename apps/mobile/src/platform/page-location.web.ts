export function getPageUrl(): URL | undefined {
  return new URL(window.location.href);
}

export function reloadPage(): void {
  window.location.reload();
}

/** Returns the fragment without `#`, and removes it from the address bar and the history. */
export function takeUrlFragment(): string {
  const { pathname, search, hash } = window.location;
  if (hash) window.history.replaceState(null, '', pathname + search);
  return hash.slice(1);
}
