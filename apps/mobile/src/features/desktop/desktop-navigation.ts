import { router, useLocalSearchParams } from 'expo-router';

type DesktopSheet = 'pair' | 'project';

/** Goes to the Desktop screen, with `sheet` open over it. */
export function openDesktop(sheet?: DesktopSheet): void {
  router.navigate({ pathname: '/desktop', params: { sheet } });
}

/** Valid inside the Desktop screen. */
export function useDesktopSheet(sheet: DesktopSheet): {
  isOpen: boolean;
  open: () => void;
  close: () => void;
} {
  return {
    isOpen: useLocalSearchParams().sheet === sheet,
    open: () => router.setParams({ sheet }),
    close: () => router.setParams({ sheet: undefined }),
  };
}
