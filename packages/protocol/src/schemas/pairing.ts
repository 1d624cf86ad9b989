import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { id, timestamp } from './fields.ts';

/** An address of the device listener. */
export const reportedAddress = z.object({
  kind: z.enum(['lan', 'tailscale', 'vpn', 'loopback']),
  /** For display, such as "Wi-Fi" or "Tailscale". */
  label: z.string(),
  /** An IPv6 address has no brackets. */
  host: z.string(),
  port: z.int().min(1).max(65_535),
});
export type ReportedAddress = z.infer<typeof reportedAddress>;

const deviceRole = z.enum(['device', 'desktop']);
export type DeviceRole = z.infer<typeof deviceRole>;

const device = z.object({
  id,
  name: z.string(),
  role: deviceRole,
  pairedAt: timestamp,
  lastSeenAt: timestamp,
  isConnected: z.boolean(),
});
export type Device = z.infer<typeof device>;

export const commands = {
  /** Replaces the previous PIN. While `lockedUntil` is set, no PIN is accepted. */
  'pairing.open': defineCommand(
    {},
    {
      pin: z.string(),
      expiresAt: timestamp,
      addresses: z.array(reportedAddress),
      lockedUntil: timestamp.nullable(),
    },
    'desktop',
  ),
  /** `isCurrent` is false once `pin` was used, replaced or closed. */
  'pairing.checkPin': defineCommand(
    { pin: z.string() },
    { isCurrent: z.boolean(), lockedUntil: timestamp.nullable() },
    'desktop',
  ),
  /** With `pin`, it has no effect on a PIN that has replaced that one. */
  'pairing.close': defineCommand({ pin: z.string().optional() }, {}, 'desktop'),
  /** The token pairs one desktop window. */
  'pairing.createToken': defineCommand({}, { token: z.string(), expiresAt: timestamp }, 'control'),
  'device.list': defineCommand({}, { devices: z.array(device) }),
  'device.revoke': defineCommand({ deviceId: id }, {}, 'desktop'),
  /** Revokes the calling device. */
  'device.unpair': defineCommand({}, {}),
};

export const events = {
  /** A new pairing, which every device announces. */
  'device.paired': z.object({ device }),
  'device.update': z.object({ device }),
  'device.removed': z.object({ deviceId: id }),
};

export const snapshot = { devices: z.array(device) };
