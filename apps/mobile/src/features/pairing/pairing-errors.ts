import type { PairingFailure } from '@voice-coding/client';
import { formatHostAddress, PIN_LENGTH, type HostAddress } from '@voice-coding/protocol';
import { needsLocalNetworkPermission } from '../../platform/local-network.ts';
import { UPDATE_TEXTS } from '../connection/connection-text.ts';

export interface PairingErrors {
  address?: string;
  pin?: string;
  form?: string;
  lockedUntil?: number | null;
}

/** Assigns a failure to the part of the form that can remedy it. */
export function getPairingErrors(failure: PairingFailure, address: HostAddress): PairingErrors {
  switch (failure.reason) {
    case 'malformedPin':
      return { pin: `Enter the ${PIN_LENGTH} digits that your desktop shows.` };
    case 'wrongPin': {
      const count = failure.remainingAttempts;
      return { pin: `Wrong PIN. ${count} ${count === 1 ? 'attempt' : 'attempts'} remaining.` };
    }
    case 'locked':
      return { lockedUntil: failure.lockedUntil };
    case 'expired':
      return { pin: 'This PIN has expired. Show a new one on your desktop.' };
    case 'closed':
      return { pin: 'Your desktop isn’t showing a PIN. Choose “Pair a device” there first.' };
    case 'unreachable': {
      const permissionText = needsLocalNetworkPermission()
        ? ' Local Network must also be on for this app in Settings.'
        : '';
      return {
        address: `The desktop at ${formatHostAddress(address)} is unreachable. Check that the desktop app is running and that both devices are on the same network or VPN.${permissionText}`,
      };
    }
    case 'incompatible':
      return { form: UPDATE_TEXTS[failure.outdatedSide] };
    case 'failed':
      return { form: 'Pairing didn’t finish. Show a new PIN on your desktop and try again.' };
  }
}
