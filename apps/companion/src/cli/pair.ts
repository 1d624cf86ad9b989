import { styleText } from 'node:util';
import { formatPairingLink, type CommandResult } from '@voice-coding/protocol';
import type { Command } from 'commander';
import type { CliContext } from './context.ts';
import { formatTable, toAddressRows } from './format.ts';

function formatTime(timestamp: number): string {
  return new Date(timestamp).toLocaleTimeString();
}

async function renderQrCode(text: string): Promise<string> {
  const { renderUnicodeCompact } = await import('uqr');
  // The blocks are the code's light modules, so a light terminal theme would invert it.
  const lines = renderUnicodeCompact(text, { border: 2 }).split('\n');
  return lines.map((line) => styleText(['whiteBright', 'bgBlack'], line)).join('\n');
}

export async function formatPairing(pairing: CommandResult<'pairing.open'>): Promise<string> {
  const { pin, expiresAt, addresses, lockedUntil } = pairing;
  const phoneAddress = addresses.find(({ kind }) => kind !== 'loopback');
  const paragraphs = [
    phoneAddress && (await renderQrCode(formatPairingLink(phoneAddress, pin))),
    `${phoneAddress ? 'Scan the code with the phone’s camera, or enter' : 'Enter'} an address and the PIN in the app.`,
    formatTable([
      ...toAddressRows(addresses),
      ['PIN', `${pin} (valid until ${formatTime(expiresAt)})`],
    ]),
    lockedUntil && `After too many wrong PINs, pairing is locked until ${formatTime(lockedUntil)}.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function registerPairCommand(program: Command, context: CliContext): void {
  program
    .command('pair')
    .description('show a PIN, the addresses and a QR code for pairing one device')
    .action(async () => {
      const pairing = await context.control.request('pairing.open', {});
      const result = { ...pairing, lockedUntil: pairing.lockedUntil ?? undefined };
      context.printResult(result, await formatPairing(pairing));
    });
}
