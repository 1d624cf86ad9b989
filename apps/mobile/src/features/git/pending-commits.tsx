import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, Text, Touchable } from '../../design-system/index.ts';
import { useSession } from '../../services/index.ts';
import { BranchSheet } from './branch-sheet.tsx';
import { describePendingCommits } from './branch-text.ts';

/** The status bar's counts of unmerged and unpushed commits. A press opens the branch's actions. */
export function PendingCommits(): ReactNode {
  const text = describePendingCommits(useSession());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {text !== '' && (
        <Touchable
          label={`Commits: ${text}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.target}
        >
          <Text variant="code" color="accent">
            {text}
          </Text>
        </Touchable>
      )}
      {isSheetOpen && <BranchSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

// The touch target extends beyond the bar's line of text.
const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginVertical: -spacing.md },
});
