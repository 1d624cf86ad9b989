import { formatHostAddress, type ReportedAddress } from '@voice-coding/protocol';

export function formatTable(rows: string[][]): string {
  const getWidth = (index: number): number =>
    Math.max(...rows.map((row) => row[index]?.length ?? 0));
  const columnWidths = rows[0]?.map((_cell, index) => getWidth(index)) ?? [];
  return (
    rows
      .map((row) => row.map((cell, index) => cell.padEnd(columnWidths[index] ?? 0)).join('  '))
      // A device or directory name must not be able to send escape sequences to the terminal.
      .map((line) => line.replace(/\p{Cc}/gu, '\uFFFD').trimEnd())
      .join('\n')
  );
}

export function toAddressRows(addresses: ReportedAddress[]): string[][] {
  if (addresses.length === 0) return [['Address', 'none: this computer is not on a network']];
  return addresses.map((address) => [address.label, formatHostAddress(address)]);
}
