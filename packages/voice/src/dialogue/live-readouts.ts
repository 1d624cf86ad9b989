import type { Readout, ReadoutPart, ReadoutRequest } from '../output/readout-queue.ts';
import { findSession, type HostedSession, type SessionKey } from './hosts.ts';
import { queueReadout } from './readout-actions.ts';
import type { Action, DialogueState, Reducer } from './state.ts';

type ReadoutContent = Pick<ReadoutRequest, 'parts' | 'namedSessionId'>;
type GetContent = (state: DialogueState) => ReadoutContent;

/** A readout that describes the present, which can change before it has been spoken. */
export interface LiveReadout {
  request: Omit<ReadoutRequest, 'parts'>;
  /** Returns no parts once there is nothing true left to say. */
  getContent: GetContent;
}

/** By readout id. */
export type LiveReadoutsState = ReadonlyMap<number, GetContent>;

export function queueLiveReadout(request: LiveReadout['request'], getContent: GetContent): Action {
  return { type: 'liveReadoutQueued', request, getContent };
}

/** A live readout about one session. It ends if that session is deleted. */
export function queueSessionReadout(
  { hostId, sessionId }: SessionKey,
  request: LiveReadout['request'],
  describeSession: (target: HostedSession) => readonly ReadoutPart[],
): Action {
  return queueLiveReadout(request, ({ hosts }) => {
    const target = findSession(hosts, { hostId, sessionId });
    return { parts: target ? describeSession(target) : [] };
  });
}

/** Replaces the unspoken parts of `readout` if one of them is outdated. */
function reviseReadout(readout: Readout, content: ReadoutContent): Action[] {
  const { id, parts, nextIndex } = readout;
  const { namedSessionId } = { ...readout, ...content };
  const isCurrent =
    content.parts.length > 0 &&
    namedSessionId === readout.namedSessionId &&
    parts
      .slice(nextIndex)
      .every((part) => typeof part !== 'string' || content.parts.includes(part));
  if (isCurrent) return [];
  const spokenParts = parts.slice(0, nextIndex);
  const unspokenParts = content.parts.filter((part) => !spokenParts.includes(part));
  const changes = { namedSessionId, parts: [...spokenParts, ...unspokenParts] };
  return [{ type: 'readoutsUpdated', isMatch: (item) => item.id === id, changes }];
}

/** Keeps each live readout true for as long as it waits, plays or is paused. */
export const reduceLiveReadouts: Reducer<LiveReadoutsState> = (liveReadouts, event, state) => {
  const { queue, nextId } = state.readouts;
  switch (event.type) {
    case 'liveReadoutQueued': {
      const { request, getContent } = event;
      const queuedEntries = [...liveReadouts].filter(([id]) =>
        queue.some((item) => item.id === id),
      );
      return [
        new Map(queuedEntries).set(nextId, getContent),
        queueReadout({ ...request, ...getContent(state) }),
      ];
    }
    case 'hostChanged':
    case 'hostRemoved':
    case 'focusChanged':
    case 'availability': {
      const revisions = queue.flatMap((readout) => {
        const getContent = liveReadouts.get(readout.id);
        return getContent ? reviseReadout(readout, getContent(state)) : [];
      });
      return [liveReadouts, ...revisions];
    }
    default:
      return [liveReadouts];
  }
};
