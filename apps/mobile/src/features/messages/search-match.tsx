import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity, createStyles, radius, spacing } from '../../design-system/index.ts';
import type { AnchoredScrollHandle } from '../../platform/scrolling/anchored-scroll-types.ts';

/** Given to the row that a search result has opened. */
export interface SearchFocus {
  terms: readonly string[];
  reveal: AnchoredScrollHandle['reveal'];
}

interface SearchMatchProps {
  focus: SearchFocus;
  /** Where in the text of `children` the match is, from 0 to 1. */
  offsetFraction: number;
  children: ReactNode;
}

/** Highlights `children`, and scrolls to them. */
export function SearchMatch({ focus, offsetFraction, children }: SearchMatchProps): ReactNode {
  const styles = useStyles();
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (viewRef.current) focus.reveal(viewRef.current, offsetFraction);
  }, [focus, offsetFraction]);
  return (
    <View ref={viewRef} role="group" aria-label="Search result" style={styles.match}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: applyOpacity(colors.warning, 0.12),
  },
}));
