const PLAIN_WORD = /^[\w/.:-]+$/;

/** A command line that runs `words` in `workDir`: for PowerShell on Windows, else for a POSIX shell. */
export function formatResumeCommand(
  workDir: string,
  words: string[],
  platform = process.platform,
): string {
  const isWindows = platform === 'win32';
  const quoteWord = (word: string): string => {
    if (PLAIN_WORD.test(word)) return word;
    // PowerShell also ends a string at a typographic quote.
    return `'${isWindows ? word.replaceAll(/['‘’‚‛]/g, '$&$&') : word.replaceAll("'", `'\\''`)}'`;
  };
  const command = words.map(quoteWord).join(' ');
  return isWindows
    ? `cd -LiteralPath ${quoteWord(workDir)}; ${command}`
    : `cd ${quoteWord(workDir)} && ${command}`;
}
