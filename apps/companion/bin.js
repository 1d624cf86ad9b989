// JavaScript, so that the cache is enabled before the first TypeScript module loads. With a warm
// cache, Node then never loads its type stripper, which costs about 20 MiB and 60 ms.
import { enableCompileCache } from 'node:module';
import { join } from 'node:path';

enableCompileCache(join(import.meta.dirname, '.cache'));
await import('./src/main.ts');
