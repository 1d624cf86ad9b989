import * as z from 'zod';
import { eventSchemas, isEventType, type EventType, type ServerEvent } from './registry.ts';

const compiledSchemas: Partial<Record<EventType, z.ZodType<object>>> = {};

/** Returns `undefined` for an unknown type or a malformed event. */
export function parseEvent(payload: { type: string }): ServerEvent | undefined {
  const { type } = payload;
  if (!isEventType(type)) return undefined;
  // Nine times as fast on Hermes. Under the web app's CSP, `compile` returns the schema unchanged.
  const schema = (compiledSchemas[type] ??= z.compile(eventSchemas[type]));
  const fields = schema.safeParse(payload).data;
  return fields && (Object.assign(fields, { type }) as ServerEvent);
}
