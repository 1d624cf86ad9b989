import { useQuery } from '@tanstack/react-query';
import { parseHostAddress } from '@voice-coding/client';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { LoadingState, Screen } from '../../design-system/index.ts';
import { openProjects } from '../../navigation/navigation.ts';
import { getPageAddress } from '../../platform/page-address';
import { useServices } from '../../services/index.ts';

/** Pairs the desktop window with the companion that serves it. Either outcome removes `token` from the URL. */
export function TokenPairing({ token }: { token: string }): ReactNode {
  const { client } = useServices();
  // The token is single-use, and a query runs once however often the component mounts.
  const { data: isPaired } = useQuery({
    queryKey: ['tokenPairing', token],
    queryFn: async () => (await client.pair(parseHostAddress(getPageAddress()), { token })).ok,
    staleTime: 'static',
  });

  useEffect(() => {
    if (isPaired) openProjects();
    else if (isPaired === false) router.replace('/pair?failure=token');
  }, [isPaired]);

  return (
    <Screen>
      <LoadingState label="Connecting…" />
    </Screen>
  );
}
