/** A phone build is not served by a companion, so it has no address to suggest. */
export function getPageAddress(): string {
  return '';
}
