export { parseDuration } from './parser.ts';
