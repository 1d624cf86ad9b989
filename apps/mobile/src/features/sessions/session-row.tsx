import type { Host } from '@voice-coding/client';
import type { Session } from '@voice-coding/protocol';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  createStyles,
  formatTimestamp,
  Icon,
  ListRow,
  Menu,
  spacing,
  StatusIndicator,
  SwipeToDelete,
  Text,
} from '../../design-system/index.ts';
import { useItems, useServices } from '../../services/index.ts';
import { getSessionIndicator } from './session-status.ts';

interface SessionRowProps {
  host: Host;
  session: Session;
  isSelected: boolean;
  onOpen: (session: Session) => void;
  onRename: (session: Session) => void;
  onDelete: (session: Session) => void;
}

export const SessionRow = memo(function SessionRow({
  host,
  session,
  isSelected,
  onOpen,
  onRename,
  onDelete,
}: SessionRowProps): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const indicator = getSessionIndicator(session, useItems(host.stores.questions));
  const time =
    session.lastMessageAt === null ? null : formatTimestamp(session.lastMessageAt, clock.now());
  const nameParts = [session.label, indicator.label, time, session.unread && 'unread'];
  const menuItems = [
    { label: 'Rename', icon: Pencil, onSelect: () => onRename(session) },
    { label: 'Delete', icon: Trash, isDestructive: true, onSelect: () => onDelete(session) },
  ];
  return (
    <Card style={isSelected && styles.selected}>
      <SwipeToDelete onDelete={() => onDelete(session)}>
        <ListRow
          title={session.label}
          accessibilityLabel={nameParts.filter(Boolean).join(', ')}
          isSelected={isSelected}
          onPress={() => onOpen(session)}
          subtitle={
            <View style={styles.details}>
              <StatusIndicator {...indicator} />
              {time !== null && (
                <Text variant="caption" color="textMuted">
                  {time}
                </Text>
              )}
            </View>
          }
          accessory={session.unread && <Icon icon={BellRing} color="warning" size={18} />}
          actions={<Menu label={`Actions for ${session.label}`} items={menuItems} />}
        />
      </SwipeToDelete>
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  selected: { borderColor: colors.accent },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
