// JavaScript, so that the cache is enabled before the first TypeScript module loads. With a warm
// cache, Node then never loads its type stripper, which costs about 20 MiB and 60 ms.
/* global process -- importing node:process would open the standard streams before execve */
import { enableCompileCache } from 'node:module';
import { join } from 'node:path';

/** Under load, V8 would grow its young generation to 128 MiB. It reads this flag only at start-up. */
const HEAP_FLAG = '--max-semi-space-size=4';

const { argv, execArgv, execPath, platform } = process;
if (argv.includes('start') && !execArgv.includes(HEAP_FLAG) && platform !== 'win32') {
  process.execve(execPath, [execPath, HEAP_FLAG, ...execArgv, ...argv.slice(1)], process.env);
}

enableCompileCache(join(import.meta.dirname, '.cache'));
await import('./src/main.ts');
