import { formatHostAddress, formatPairingLink, type CommandResult } from '@voice-coding/protocol';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Monitor from 'lucide-react-native/icons/monitor';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Card,
  EmptyState,
  ListRow,
  MONOSPACE_FONT_FAMILY,
  spacing,
  Text,
} from '../../design-system/index.ts';
import { useCountdown } from '../../services/index.ts';
import { QrCode } from './qr-code.tsx';

const ADDRESS_ICONS = { lan: Wifi, tailscale: Globe, vpn: Globe, loopback: Monitor };

interface PairingOfferProps {
  offer: CommandResult<'pairing.open'> & CommandResult<'pairing.checkPin'>;
  onRequestNewPin: () => void;
}

export function PairingOffer({ offer, onRequestNewPin }: PairingOfferProps): ReactNode {
  const { pin, addresses } = offer;
  const [addressIndex, setAddressIndex] = useState(0);
  const expiryCountdown = useCountdown(offer.expiresAt);
  const lockCountdown = useCountdown(offer.lockedUntil);
  const selectedAddress = addresses[addressIndex] ?? addresses[0];

  if (lockCountdown) {
    const message = `A wrong PIN was entered too many times. Try again in ${lockCountdown}.`;
    return (
      <EmptyState icon={Lock} iconColor="danger" title="Pairing is locked" message={message} />
    );
  }
  if (!expiryCountdown || !offer.isCurrent) {
    const action = { label: 'Show a new PIN', onPress: onRequestNewPin };
    const title = expiryCountdown ? 'This PIN no longer works' : 'This PIN has expired';
    return <EmptyState icon={TimerOff} title={title} action={action} />;
  }
  return (
    <>
      <View style={styles.codes}>
        {selectedAddress && (
          <QrCode
            label={`QR code for ${selectedAddress.label}`}
            text={formatPairingLink(selectedAddress, pin)}
          />
        )}
        <View style={styles.pinColumn}>
          <Text color="textSecondary">
            Scan the code with your phone’s camera, or enter an address and this PIN in the app.
          </Text>
          <Text variant="title" selectable style={styles.pin}>
            {pin}
          </Text>
          <Text role="timer" variant="label" color="textMuted">
            Expires in {expiryCountdown}
          </Text>
        </View>
      </View>
      {addresses.every(({ kind }) => kind === 'loopback') && (
        <Banner
          tone="warning"
          message="No phone can reach this desktop."
          detail="Join your phone’s Wi-Fi network, or start Tailscale."
        />
      )}
      {selectedAddress && (
        <Card role="radiogroup" aria-label="Address in the QR code">
          {addresses.map((address, index) => (
            <ListRow
              key={address.host}
              role="radio"
              icon={ADDRESS_ICONS[address.kind]}
              title={address.label}
              accessibilityLabel={`${address.label}, ${formatHostAddress(address)}`}
              subtitle={
                <Text variant="code" color="textSecondary">
                  {formatHostAddress(address)}
                </Text>
              }
              isSelected={address === selectedAddress}
              onPress={() => setAddressIndex(index)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  codes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  pinColumn: { flexGrow: 1, flexBasis: 200, gap: spacing.sm },
  pin: { fontFamily: MONOSPACE_FONT_FAMILY, letterSpacing: spacing.sm },
});
