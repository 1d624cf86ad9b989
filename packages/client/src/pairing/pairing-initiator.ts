import {
  deriveId,
  getTokenId,
  KEY_BYTES,
  loadKeyExchange,
  MAX_LABEL_LENGTH,
  PAIRING_NONCE_BYTES,
  PROTOCOL_VERSION,
  type HostAddress,
} from '@voice-coding/protocol';
import type { ClientContext } from '../client-context.ts';
import type { HostRecord } from './host-record.ts';
import { openPairingSocket } from './pairing-socket.ts';

export type PairingCredential = { pin: string } | { token: string };

export interface Pairing {
  record: HostRecord;
  /** Base64. */
  secretKey: string;
}

/**
 * Runs the device's side of pairing with a new key pair. `beforeConfirm` precedes the message
 * with which a spoofed host can test one guess of the PIN.
 */
export async function initiatePairing(
  context: ClientContext,
  address: HostAddress,
  credential: PairingCredential,
  beforeConfirm?: () => Promise<void>,
): Promise<Pairing> {
  const { primitives, random, clock, deviceName } = context;
  const secretKey = random.getBytes(KEY_BYTES);
  const deviceNonce = random.getBytes(PAIRING_NONCE_BYTES);
  const secret = 'pin' in credential ? credential.pin : credential.token;
  const tokenId = 'pin' in credential ? undefined : getTokenId(secret);
  const socket = openPairingSocket(context, address);

  try {
    const started = socket.request('pair.start', { v: PROTOCOL_VERSION, deviceNonce, tokenId });
    // On the web, an unreachable host fails the load too. The request's error names that cause.
    const loaded = loadKeyExchange().finally(() => started);
    // Computed while the socket connects and the key exchange loads.
    const { publicKey } = primitives.createKeyPair(secretKey);
    const [start, { startKeyExchange }] = await Promise.all([started, loaded]);
    const exchange = startKeyExchange({
      side: 'device',
      secret,
      deviceNonce,
      publicKey,
      random,
      ...start,
    });
    const hostKeyShare = await socket.request('pair.exchange', exchange.keyShare);
    if (deriveId(hostKeyShare.publicKey) !== start.hostId) {
      throw new Error(`hostId ${start.hostId} does not belong to the host's public key`);
    }
    const { createConfirmation, verifyConfirmation } = exchange.acceptKeyShare(hostKeyShare);

    await beforeConfirm?.();
    const confirmation = createConfirmation(deviceName.slice(0, MAX_LABEL_LENGTH));
    const hostConfirmation = await socket.request('pair.confirm', confirmation);
    if (!verifyConfirmation(hostConfirmation)) throw new Error("the host's HMAC is invalid");

    const record: HostRecord = {
      id: start.hostId,
      name: hostConfirmation.name,
      address,
      reportedAddresses: [],
      publicKey: primitives.encodeBase64(hostKeyShare.publicKey),
      deviceId: deriveId(publicKey),
      role: tokenId ? 'desktop' : 'device',
      pairedAt: clock.now(),
      lastSeenAt: clock.now(),
    };
    return { record, secretKey: primitives.encodeBase64(secretKey) };
  } finally {
    socket.close();
  }
}
