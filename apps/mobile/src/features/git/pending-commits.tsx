import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, Text, Touchable } from '../../design-system/index.ts';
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
          <Text variant="caption" color="accent" isBold>
            {text}
          </Text>
        </Touchable>
      )}
      {isSheetOpen && <BranchSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

// The touch target extends from the bar's line of text over the header's title.
const styles = StyleSheet.create({
  target: { justifyContent: 'flex-end', marginTop: 16 - MIN_TOUCH_SIZE },
});
