/**
 * An `import` of `node:http` evaluates its lazy `WebSocket` export, which loads all of undici and
 * adds about a tenth to the start-up time. Modules that load at start-up import from here.
 */
export const { createServer, request: createRequest } = process.getBuiltinModule('node:http');
