import type { Host } from '@voice-coding/client';
import type { ReactNode } from 'react';
import { ConnectionBanner } from '../connection/connection-banner.tsx';
import { AgentsSection } from './agents-section.tsx';
import { DevicesSection } from './devices-section.tsx';
import { PowerSection } from './power-section.tsx';
import { ProjectsSection } from './projects-section.tsx';
import { ShortcutsSection } from './shortcuts-section.tsx';

export function DesktopSections({ host }: { host: Host }): ReactNode {
  return (
    <>
      <ConnectionBanner host={host} />
      <DevicesSection host={host} />
      <ProjectsSection host={host} />
      <AgentsSection host={host} />
      <PowerSection host={host} />
      <ShortcutsSection />
    </>
  );
}
