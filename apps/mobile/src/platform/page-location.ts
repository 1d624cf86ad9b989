// A phone build is not served by a companion, so it has no page.

export function getPageUrl(): URL | undefined {
  return undefined;
}

export function reloadPage(): void {
  throw new Error('reloadPage requires a page, and getPageUrl returned undefined');
}

export function takeUrlFragment(): string {
  return '';
}
