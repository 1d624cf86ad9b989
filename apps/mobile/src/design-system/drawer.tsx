import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from './overlay.tsx';
import { SlideIn } from './slide-in.tsx';
import { createStyles } from './theme.ts';

interface DrawerProps {
  /** The accessible name. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal column at the leading edge. It is open while mounted. */
export function Drawer({ label, onClose, children }: DrawerProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <Overlay label={label} onClose={onClose}>
      <SlideIn
        from="left"
        style={[styles.drawer, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
      >
        {children}
      </SlideIn>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  drawer: {
    flex: 1,
    width: '88%',
    maxWidth: 360,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
