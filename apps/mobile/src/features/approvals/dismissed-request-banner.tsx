import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../design-system/index.ts';
import { useSessionScope } from '../../services/index.ts';
import { openQuestionSheet, questionSheetStore } from '../questions/question-sheet-store.ts';
import { approvalSheetStore, openApprovalSheet } from './approval-sheet-store.ts';

/** Keeps an approval or question on offer, on every tab, after the user has closed its sheet. */
export function DismissedRequestBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { stores } = useSessionScope().host;
  const approvalId = useStore(approvalSheetStore, (state) => state.dismissedApprovalId);
  const questionId = useStore(questionSheetStore, (state) => state.dismissedQuestionId);
  const hasApproval = useStore(stores.approvals, (items) => items.has(approvalId ?? ''));
  const hasQuestion = useStore(stores.questions, (items) => items.has(questionId ?? ''));
  if (!hasApproval && !hasQuestion) return null;
  return (
    <Banner
      tone="warning"
      message={hasApproval ? 'An approval is waiting' : 'A question is waiting'}
      actions={[{ label: 'Review', onPress: hasApproval ? openApprovalSheet : openQuestionSheet }]}
      style={style}
    />
  );
}
