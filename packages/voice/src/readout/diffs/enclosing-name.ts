/** Minified lines hold no useful declaration, and the patterns below are not linear. */
const MAX_DECLARATION_LENGTH = 200;
const CONTROL_KEYWORD = /^(?:if|else|for|while|switch|catch|with|return|await|new|function)$/;

const DECLARATIONS = [
  /\b(?:function\*?|def|fn|fun|func(?: \([^)]*\))?|class|interface|enum|struct|trait|impl|module)\s+([\w$]+)/,
  /([\w$]+)\s*(?::[^=]+)?[=:]\s*(?:async\s*)?(?:function\b|(?:\([^)]*\)|[\w$]+)(?::[^=]+)?\s*=>)/,
  /^\s*(?:[\w<>[\],]+\s+)*([\w$]+)\s*\([^;=]*\)[^;=]*\{\s*$/,
  /^(?:export\s+)?(?:const|let|var|type)\s+([\w$]+)/,
];

function getIndent(line: string): number {
  return line.length - line.trimStart().length;
}

function getDeclaredName(line: string): string | undefined {
  if (line.length > MAX_DECLARATION_LENGTH || /^\s*(?:\/\/|\/?\*|#)/.test(line)) return undefined;
  return DECLARATIONS.map((pattern) => pattern.exec(line)?.[1]).find(
    (name) => name !== undefined && !CONTROL_KEYWORD.test(name),
  );
}

/** Returns the innermost declaration among `precedingLines` that is indented less than `line`. */
export function findEnclosingName(
  precedingLines: readonly string[],
  line: string,
): string | undefined {
  let indent = getIndent(line);
  for (const precedingLine of [...precedingLines].reverse()) {
    // A line such as `): Result {` continues the signature above it.
    if (!/^\s*[^\s)]/.test(precedingLine) || getIndent(precedingLine) >= indent) continue;
    const name = getDeclaredName(precedingLine);
    if (name !== undefined) return name;
    indent = getIndent(precedingLine);
  }
  return undefined;
}
