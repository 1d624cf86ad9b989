import { createStyles } from '../../design-system/index.ts';

export const useTokenStyles = createStyles(({ colors }) => ({
  comment: { color: colors.textMuted },
  keyword: { color: colors.codeKeyword },
  literal: { color: colors.codeLiteral },
  name: { color: colors.accent },
}));
