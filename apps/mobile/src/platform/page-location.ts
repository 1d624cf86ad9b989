// A phone build is not served by a companion, so it has no page.

export function getPageUrl(): URL | undefined {
  return undefined;
}

export function takeUrlFragment(): string {
  return '';
}
