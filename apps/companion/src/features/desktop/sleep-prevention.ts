import type { ServerEvent } from '@voice-coding/protocol';
import type { InhibitScope } from '../../power/inhibit-command.ts';
import type { SleepInhibitor } from '../../power/sleep-inhibitor.ts';
import type { FeatureContext } from '../feature-context.ts';

/**
 * Prevents idle sleep during a turn and, on mains power, while a phone is paired. Being connected
 * is no criterion, because a locked phone drops its socket.
 */
export function startSleepPrevention(
  { eventLog, onShutdown }: FeatureContext,
  inhibitSleep: SleepInhibitor,
): { setEnabled: (isEnabled: boolean) => void } {
  const devices = eventLog.readCollection('devices');
  const phoneIds = new Set(devices.flatMap(({ id, role }) => (role === 'device' ? id : [])));
  const busySessionIds = new Set<string>();
  let isEnabled = false;
  let currentScope: InhibitScope | null = null;

  function getRequiredScope(): InhibitScope | null {
    if (!isEnabled) return null;
    if (busySessionIds.size > 0) return 'always';
    return phoneIds.size > 0 ? 'onMainsPower' : null;
  }

  function updateInhibition(): void {
    const scope = getRequiredScope();
    if (scope !== currentScope) inhibitSleep(scope);
    currentScope = scope;
  }

  function applyEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'turn.start':
        busySessionIds.add(event.sessionId);
        break;
      case 'turn.end':
      case 'session.removed':
        busySessionIds.delete(event.sessionId);
        break;
      case 'device.paired':
        if (event.device.role === 'device') phoneIds.add(event.device.id);
        break;
      case 'device.removed':
        phoneIds.delete(event.deviceId);
        break;
      default:
        return;
    }
    updateInhibition();
  }

  function setEnabled(value: boolean): void {
    isEnabled = value;
    updateInhibition();
  }

  eventLog.subscribe(applyEvent);
  onShutdown(() => setEnabled(false));
  return { setEnabled };
}
