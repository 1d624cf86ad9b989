export function formatByteCount(byteCount: number): string {
  if (byteCount < 1024) return `${byteCount} B`;
  if (byteCount < 1024 ** 2) return `${Math.round(byteCount / 1024)} KB`;
  return `${Number((byteCount / 1024 ** 2).toFixed(1))} MB`;
}
