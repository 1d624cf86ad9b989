import type { MessageDetail } from '@voice-coding/protocol';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Terminal from 'lucide-react-native/icons/terminal';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Pill,
  radius,
  spacing,
  StatusIndicator,
  Text,
  Touchable,
} from '../../design-system/index.ts';
import { openFile } from '../files/file-viewer-store.ts';
import { ToolOutput } from './tool-output.tsx';

const ICONS_BY_TOOL_KIND = new Map<string, LucideIcon>([
  ['read', FileText],
  ['edit', Pencil],
  ['search', Search],
  ['execute', Terminal],
  ['fetch', Globe],
]);

interface ToolLineProps {
  sessionId: string;
  messageId: string;
  title: string;
  call: Extract<MessageDetail, { kind: 'toolCall' }>;
}

export function ToolLine({ sessionId, messageId, title, call }: ToolLineProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { toolKind, status, filePath } = call;
  return (
    <View role="article" aria-label="Tool">
      <Touchable
        label={status === 'completed' ? title : `${title}, ${status}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.line}
      >
        <Icon icon={ICONS_BY_TOOL_KIND.get(toolKind) ?? Wrench} color="textMuted" size={16} />
        <Text
          variant="label"
          color="textMuted"
          numberOfLines={isExpanded ? undefined : 1}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.accessories}>
          {status === 'running' && <StatusIndicator label="Running" color="accent" />}
          {status === 'failed' && <StatusIndicator label="Failed" color="danger" />}
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} color="textMuted" size={16} />
        </View>
      </Touchable>
      {isExpanded && (
        <ToolOutput
          key={messageId}
          messageId={messageId}
          emptyText={filePath === null ? 'No output' : null}
        />
      )}
      {isExpanded && filePath !== null && (
        <View style={styles.accessories}>
          <Pill
            label={`Open ${filePath}`}
            icon={FileText}
            color="accent"
            onPress={() => openFile({ sessionId, path: filePath })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.inset,
    outlineOffset: -2,
  },
  title: { flexShrink: 1, minWidth: 0 },
  accessories: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
