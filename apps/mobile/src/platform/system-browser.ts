import { Linking } from 'react-native';

export async function openSystemBrowser(url: string): Promise<void> {
  await Linking.openURL(url);
}
