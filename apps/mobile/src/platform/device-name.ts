import Constants from 'expo-constants';

export function getDeviceName(): string {
  return Constants.deviceName ?? 'Phone';
}
