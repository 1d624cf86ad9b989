import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text.tsx';
import { createStyles, radius, spacing } from './theme.ts';

/** A bordered surface without padding. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

interface SectionProps {
  title: string;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A titled card with a rule between its children. */
export function Section({ title, accessory, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <View style={styles.sectionHeader}>
        <Text
          role="heading"
          aria-level={2}
          variant="section"
          color="textMuted"
          style={styles.title}
        >
          {title}
        </Text>
        {accessory}
      </View>
      <Card>
        {Children.toArray(children).map((child, index) => (
          <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  section: { gap: spacing.sm },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
}));
