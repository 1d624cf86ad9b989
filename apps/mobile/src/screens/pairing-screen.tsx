import { formatHostAddress } from '@voice-coding/protocol';
import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Header, Icon, Logo, Screen, spacing, Text } from '../design-system/index.ts';
import { getPageAddress } from '../features/pairing/desktop-address.ts';
import { PairingForm } from '../features/pairing/pairing-form.tsx';
import { RefusalBanner } from '../features/pairing/refusal-banner.tsx';
import { goBack } from '../navigation/navigation.ts';
import { useHosts } from '../services/index.ts';

/** A link can repeat a parameter, which the router reports as an array. */
const parameter = z.string().optional().catch(undefined);
const parametersSchema = z.object({ host: parameter, pin: parameter, hostId: parameter });

export function PairingScreen(): ReactNode {
  const parameters = parametersSchema.parse(useLocalSearchParams());
  const hosts = useHosts();

  const refusingHost = hosts.find((host) => host.id === parameters.hostId);
  const savedAddress = refusingHost && formatHostAddress(refusingHost.record.getState().address);
  const address = parameters.host ?? savedAddress ?? getPageAddress();
  const pin = parameters.pin ?? '';
  return (
    <Screen header={hosts.length > 0 && <Header title={null} onBack={goBack} />}>
      <View style={styles.column}>
        <View style={styles.introduction}>
          <Logo size={64} />
          <Text role="heading" variant="title" isCentered>
            Pair with your desktop
          </Text>
          <Text color="textSecondary" isCentered>
            {pin
              ? 'Check that this address and PIN match what your desktop shows.'
              : 'Choose “Pair a device” in the desktop app, then enter the address and PIN it shows.'}
          </Text>
        </View>
        {refusingHost && <RefusalBanner host={refusingHost} />}
        <PairingForm key={`${address} ${pin}`} initialAddress={address} initialPin={pin} />
        <View style={styles.footnote}>
          <Icon icon={ShieldCheck} color="textMuted" size={16} />
          <Text variant="caption" color="textMuted" style={styles.footnoteText}>
            End-to-end encrypted. Audio stays on this device.
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xl, width: '100%', maxWidth: 420, margin: 'auto' },
  introduction: { alignItems: 'center', gap: spacing.md },
  footnote: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  footnoteText: { flexShrink: 1 },
});
