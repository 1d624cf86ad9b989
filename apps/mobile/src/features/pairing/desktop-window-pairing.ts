import { parseHostAddress, type Client } from '@voice-coding/client';
import { showToast } from '../../design-system/index.ts';
import { getPageUrl, takeUrlFragment } from '../../platform/page-location';
import { updateSettings } from '../settings/settings-store.ts';

export const REOPEN_WINDOW_TEXT =
  'Run “npm run companion -- open” on your desktop for a new window, or pair with a PIN.';

/** Returns the address of the companion that serves this page, as a user would type it. Empty on phones. */
export function getPageAddress(): string {
  const url = getPageUrl();
  if (!url) return '';
  return url.protocol === 'https:' ? url.origin : `${url.hostname}:${url.port || 80}`;
}

/** Pairs with the single-use `token` in the URL fragment, if any. `voice=on` turns the window's voice on. */
export async function pairDesktopWindow(client: Client): Promise<void> {
  const parameters = new URLSearchParams(takeUrlFragment());
  const token = parameters.get('token');
  if (!token) return;
  const { ok } = await client.pair(parseHostAddress(getPageAddress()), { token });
  if (!ok) showToast(`This link no longer works. ${REOPEN_WINDOW_TEXT}`, 'warning');
  else if (parameters.get('voice') === 'on') updateSettings({ microphone: true, readouts: true });
}
