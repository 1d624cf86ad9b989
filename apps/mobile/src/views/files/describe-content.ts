import type { ContentKind } from '@voice-coding/protocol';
import { formatByteCount } from '../../design-system/index.ts';

/** Says why a file that is not `text` has no lines to show. */
export function describeContent(file: { contentKind: ContentKind; byteCount: number }): string {
  const size = formatByteCount(file.byteCount);
  if (file.contentKind === 'oversized') return `Too large to show, ${size}`;
  return file.byteCount > 0 ? `Binary file, ${size}` : 'Binary file';
}
