import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** `fixed` is a machine without a battery, whose source cannot change. */
export type PowerSource = 'fixed' | 'mains' | 'battery';

function readPowerSupplies(directory: string): string[] {
  try {
    return readdirSync(directory).map((name) =>
      readFileSync(join(directory, name, 'uevent'), 'utf8'),
    );
  } catch {
    return [];
  }
}

/** Reads Linux's sysfs. Other systems count as `fixed`, since their inhibit commands check the source. */
export function readPowerSource(directory = '/sys/class/power_supply'): PowerSource {
  // A wireless mouse has a battery too, with the scope `Device`.
  const batteries = readPowerSupplies(directory).filter(
    (properties) => properties.includes('_TYPE=Battery') && !properties.includes('_SCOPE=Device'),
  );
  if (batteries.length === 0) return 'fixed';
  return batteries.some((properties) => properties.includes('_STATUS=Discharging'))
    ? 'battery'
    : 'mains';
}
