import type { ReactNode } from 'react';
import { ApprovalSheet } from '../../features/approvals/approval-sheet.tsx';
import { FileViewerHost } from '../../features/files/file-viewer-host.tsx';
import { QuestionSheet } from '../../features/questions/question-sheet.tsx';
import { VoiceView } from '../../features/voice/voice-view.tsx';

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
