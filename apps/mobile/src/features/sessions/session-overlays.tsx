import type { ReactNode } from 'react';
import { ApprovalSheet } from '../approvals/approval-sheet.tsx';
import { FileViewerHost } from '../files/file-viewer-host.tsx';
import { QuestionSheet } from '../questions/question-sheet.tsx';
import { VoiceView } from '../voice/voice-view.tsx';

/** What can open over the visible session, whichever tabs it shows. */
export function SessionOverlays(): ReactNode {
  return (
    <>
      <FileViewerHost />
      <QuestionSheet />
      <ApprovalSheet />
      <VoiceView />
    </>
  );
}
