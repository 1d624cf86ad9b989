import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import {
  CommandError,
  MAX_FILE_CONTENT_BYTES,
  type ContentKind,
  type TextEncoding,
} from '@voice-coding/protocol';
import { assertDirectoryExists } from '../../file-system/assert-directory.ts';
import { decodeText, findUtf16Encoding } from '../../file-system/text-encoding.ts';
import type { ProcessSupervisor } from '../../processes/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { SessionService } from '../sessions/index.ts';
import { findProjectFile } from '../../file-system/project-path.ts';
import { createPathFinder } from './path-finder.ts';
import { createTextPager } from '../text-pager.ts';

/** As in git, a file is binary if it has a NUL byte within this prefix, unless it is UTF-16. */
const BINARY_PROBE_BYTES = 8000;

async function getContentKind(realPath: string, byteCount: number): Promise<ContentKind> {
  if (byteCount > MAX_FILE_CONTENT_BYTES) return 'oversized';
  const prefix = await buffer(createReadStream(realPath, { end: BINARY_PROBE_BYTES - 1 }));
  return prefix.includes(0) && !findUtf16Encoding(prefix) ? 'binary' : 'text';
}

export function registerFiles(
  context: FeatureContext,
  { sessions, processes }: { sessions: SessionService; processes: ProcessSupervisor },
): void {
  const { commands } = context;
  const readTextPage = createTextPager(context);
  const findPaths = createPathFinder(context, processes);

  commands.registerRequest('file.read', async ({ sessionId, path, pageIndex }) => {
    const { workDir } = sessions.getSession(sessionId);
    assertDirectoryExists(workDir);
    const file = findProjectFile(workDir, path);
    if (!file) {
      throw new CommandError(
        'forbidden',
        `file.read rejected: path ${path} is outside the directory of sessionId ${sessionId}`,
        'This file is outside the project, so it can’t be opened here.',
      );
    }
    const { realPath, stats } = file;
    if (!stats?.isFile()) {
      throw new CommandError(
        'not_found',
        `file.read rejected: path ${path} is not a regular file`,
        `There is no file at ${path}.`,
      );
    }
    const contentKind = await getContentKind(realPath, stats.size);
    let encoding: TextEncoding | undefined;
    const page = await readTextPage(realPath, pageIndex, async () => {
      if (contentKind !== 'text') return '';
      const { text, encoding: fileEncoding } = decodeText(await readFile(realPath));
      encoding = fileEncoding;
      // Classic Mac OS, and some spreadsheet exports, end lines with CR alone.
      return text.includes('\n') ? text : text.replaceAll('\r', '\n');
    });
    return { contentKind, byteCount: stats.size, encoding, ...page };
  });

  commands.registerRequest('file.find', async ({ sessionId, query, ...options }) => {
    const { workDir } = sessions.getSession(sessionId);
    assertDirectoryExists(workDir);
    return { paths: await findPaths(workDir, query, options) };
  });
}
