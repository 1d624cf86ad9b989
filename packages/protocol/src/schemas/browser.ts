import * as z from 'zod';
import { commandFailureSchema } from '../command-error.ts';
import { MAX_MESSAGE_TEXT_BYTES } from '../limits.ts';
import { defineCommand } from './define-command.ts';
import { id } from './fields.ts';

export function isWebUrl(url: string): boolean {
  return /^https?:\/\/[^\s/]/i.test(url);
}

const webUrl = z.string().max(8192).refine(isWebUrl, 'must start with http:// or https://');
const typedText = z.string().max(MAX_MESSAGE_TEXT_BYTES);
const target = z
  .string()
  .min(1)
  .max(1000)
  .describe('Visible text, label or placeholder of the element, or a CSS selector');

/** The parameters of each action. None of them is a script. */
export const browserActionParameters = {
  navigate: { url: webUrl },
  click: { target },
  type: { target, text: typedText, submit: z.boolean().optional().describe('Submit the form') },
  answerDialog: {
    accept: z.boolean().describe('true for OK, false for Cancel'),
    text: typedText.optional().describe('The answer to a prompt; omit it to keep the default'),
  },
};

const dialogAnswer = z.object({ dialogId: id, ...browserActionParameters.answerDialog });
export type DialogAnswer = z.infer<typeof dialogAnswer>;

const browserAction = z.discriminatedUnion('name', [
  z.object({ name: z.literal('navigate'), ...browserActionParameters.navigate }),
  z.object({ name: z.literal('click'), ...browserActionParameters.click }),
  z.object({ name: z.literal('type'), ...browserActionParameters.type }),
  dialogAnswer.extend({ name: z.literal('answerDialog') }),
  z.object({ name: z.enum(['back', 'forward', 'reload', 'snapshot', 'readText']) }),
]);
export type BrowserAction = z.infer<typeof browserAction>;

/** In CSS pixels. */
const viewport = z.object({ width: z.int().min(1).max(8192), height: z.int().min(1).max(8192) });
export type Viewport = z.infer<typeof viewport>;

/** `data` is a base64 JPEG of the whole viewport, at any pixel density. */
const pageImage = viewport.extend({ data: z.string() });
export type PageImage = z.infer<typeof pageImage>;

/** A JavaScript dialog, which blocks the page until it is answered. */
export const pageDialogSchema = z.object({
  id,
  kind: z.enum(['alert', 'confirm', 'prompt', 'beforeunload']),
  message: z.string(),
  /** The initial text of a prompt. */
  defaultText: z.string(),
});
export type PageDialog = z.infer<typeof pageDialogSchema>;

const pageState = z.object({
  url: z.string(),
  title: z.string(),
  canGoBack: z.boolean(),
  canGoForward: z.boolean(),
  isLoading: z.boolean(),
  loadError: z.string().nullable(),
  dialog: pageDialogSchema.nullable().default(null),
});
export type PageState = z.infer<typeof pageState>;

const browserResult = z.object({
  page: pageState,
  text: z.string().optional(),
  image: pageImage.optional(),
});
export type BrowserResult = z.infer<typeof browserResult>;

const browserView = z.object({
  sessionId: id,
  /** `null` for the companion's own Chromium. */
  ownerDeviceId: id.nullable(),
  page: pageState,
});
export type BrowserView = z.infer<typeof browserView>;

const point = { x: z.number(), y: z.number() };
const pageInput = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['pointerMove', 'pointerDown', 'pointerUp']), ...point }),
  z.object({ kind: z.literal('scroll'), ...point, deltaX: z.number(), deltaY: z.number() }),
  /** A `KeyboardEvent.key` value with optional modifiers, such as `Shift+ArrowLeft`. */
  z.object({ kind: z.literal('key'), key: z.string().max(64) }),
  z.object({ kind: z.literal('text'), text: typedText }),
]);
export type PageInput = z.infer<typeof pageInput>;

export const commands = {
  /** Opens `url` in the caller's web view or the desktop's. A loopback address always opens on the desktop. */
  'browser.open': defineCommand(
    { sessionId: id, url: webUrl, location: z.enum(['device', 'desktop']) },
    {},
  ),
  'browser.close': defineCommand({ sessionId: id }, {}),
  /** Executed by the owner of the session's web view. */
  'browser.run': defineCommand({ sessionId: id, action: browserAction }, browserResult.shape),

  /** From the owning device. `browser.request` events go to this connection until it reports `null`. */
  'browser.report': defineCommand({ sessionId: id, page: pageState.nullable() }, {}),
  'browser.respond': defineCommand(
    { sessionId: id, requestId: id, response: z.union([browserResult, commandFailureSchema]) },
    {},
  ),

  /**
   * Sends the frames of the desktop's page on this connection, each after the previous one is
   * acknowledged. The page has the `viewport` of the subscriber that subscribed or used it last.
   */
  'browser.subscribe': defineCommand({ sessionId: id, viewport }, {}),
  'browser.acknowledge': defineCommand({ sessionId: id }, {}),
  'browser.unsubscribe': defineCommand({ sessionId: id }, {}),
  /** Send the next input only after this one's ack, which keeps them in order. */
  'browser.input': defineCommand({ sessionId: id, input: pageInput }, {}),
};

export const events = {
  'browser.update': browserView,
  'browser.closed': z.object({ sessionId: id }),
  'browser.request': z.object({ sessionId: id, requestId: id, action: browserAction }),
  'browser.frame': z.object({ sessionId: id, image: pageImage }),
};

export const snapshot = { browserViews: z.array(browserView) };
