import type { ContentKind } from '@voice-coding/protocol';

function formatByteCount(byteCount: number): string {
  if (byteCount < 1024) return `${byteCount} B`;
  if (byteCount < 1024 ** 2) return `${Math.round(byteCount / 1024)} KB`;
  return `${Number((byteCount / 1024 ** 2).toFixed(1))} MB`;
}

/** Says why a file that is not `text` has no lines to show. */
export function describeContent(file: { contentKind: ContentKind; byteCount: number }): string {
  const size = formatByteCount(file.byteCount);
  if (file.contentKind === 'oversized') return `Too large to show, ${size}`;
  return file.byteCount > 0 ? `Binary file, ${size}` : 'Binary file';
}
