export type Finding = { name: string; detail: string } & (
  | { status: 'ok' }
  /** With a `warning`, a feature is missing; with an `error`, the companion cannot do its job. */
  | { status: 'warning' | 'error'; remedy: string }
);
