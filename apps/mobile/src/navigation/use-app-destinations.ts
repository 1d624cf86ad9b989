import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Monitor from 'lucide-react-native/icons/monitor';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useDesktopHost } from '../services/index.ts';

interface Destination {
  label: string;
  icon: LucideIcon;
  onSelect: () => void;
}

const SEARCH: Destination = {
  label: 'Search',
  icon: Search,
  onSelect: () => router.push('/search'),
};
const DESKTOP: Destination = {
  label: 'Desktop',
  icon: Monitor,
  onSelect: () => router.push('/desktop'),
};
const SETTINGS: Destination = {
  label: 'Settings',
  icon: Settings,
  onSelect: () => router.push('/settings'),
};

/** Returns the screens that belong to no project. */
export function useAppDestinations(): Destination[] {
  return useDesktopHost() ? [SEARCH, DESKTOP, SETTINGS] : [SEARCH, SETTINGS];
}
