import { parseHostAddress, type Client } from '@voice-coding/client';
import { showToast } from '../../design-system/index.ts';
import { takeUrlFragment } from '../../platform/page-location';
import { updateSettings } from '../../services/settings-store.ts';
import { getPageAddress } from './desktop-address.ts';

export const REOPEN_WINDOW_TEXT =
  'Run “npm run companion -- open” on your desktop for a new window, or pair with a PIN.';

/** Pairs with the single-use `token` in the URL fragment, if any. `voice=on` turns the window's voice on. */
export async function pairDesktopWindow(client: Client): Promise<void> {
  const parameters = new URLSearchParams(takeUrlFragment());
  const token = parameters.get('token');
  if (!token) return;
  const { ok } = await client.pair(parseHostAddress(getPageAddress()), { token });
  if (!ok) showToast(`This link no longer works. ${REOPEN_WINDOW_TEXT}`, 'warning');
  else if (parameters.get('voice') === 'on') updateSettings({ microphone: true, readouts: true });
}
