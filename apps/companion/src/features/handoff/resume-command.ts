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
    if (isWindows) return `'${word.replaceAll(/['‘’‚‛]/g, '$&$&')}'`;
    // In fish, a backslash is an escape character also inside single quotes.
    return `'${word.replaceAll(/['\\]/g, "'\\$&'")}'`;
  };
  const command = words.map(quoteWord).join(' ');
  return isWindows
    ? `cd -LiteralPath ${quoteWord(workDir)} -ErrorAction Stop; ${command}`
    : `cd ${quoteWord(workDir)} && ${command}`;
}
