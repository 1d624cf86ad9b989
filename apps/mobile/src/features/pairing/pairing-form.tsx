import { HostAddressError } from '@voice-coding/client';
import { DEFAULT_DEVICE_PORT } from '@voice-coding/protocol';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import {
  Banner,
  Button,
  Card,
  spacing,
  Text,
  TextField,
  typography,
} from '../../design-system/index.ts';
import { openProjects } from '../../navigation/navigation.ts';
import { retryAfterLocalNetworkAlert } from '../../platform/local-network.ts';
import { useCountdown, useServices } from '../../services/index.ts';
import { parseDesktopAddress } from './desktop-address.ts';
import { getPairingErrors, type PairingErrors } from './pairing-errors.ts';

interface PairingFormProps {
  initialAddress: string;
  initialPin: string;
}

export function PairingForm({ initialAddress, initialPin }: PairingFormProps): ReactNode {
  const { client, clock } = useServices();
  const pinField = useRef<ComponentRef<typeof TextInput>>(null);
  const [addressText, setAddressText] = useState(initialAddress);
  const [pin, setPin] = useState(initialPin);
  const [isPairing, setIsPairing] = useState(false);
  const [errors, setErrors] = useState<PairingErrors>(() => ({
    lockedUntil: client.getPairingLockDeadline(),
  }));
  const lockCountdown = useCountdown(errors.lockedUntil ?? null);

  async function submitForm(): Promise<void> {
    if (isPairing || lockCountdown !== null) return;
    setErrors({});
    setIsPairing(true);
    try {
      const address = parseDesktopAddress(addressText);
      const result = await retryAfterLocalNetworkAlert(
        clock,
        () => client.pair(address, { pin }),
        (attempt) => !attempt.ok && attempt.failure.reason === 'unreachable',
      );
      if (result.ok) openProjects();
      else setErrors(getPairingErrors(result.failure, address));
    } catch (error) {
      if (!(error instanceof HostAddressError)) throw error;
      setErrors({ address: error.message });
    } finally {
      setIsPairing(false);
    }
  }

  return (
    <Card style={styles.form}>
      <TextField
        label="Desktop address"
        placeholder={`192.168.1.20:${DEFAULT_DEVICE_PORT}`}
        value={addressText}
        onChangeText={setAddressText}
        error={errors.address}
        isCode
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => pinField.current?.focus()}
      />
      <TextField
        ref={pinField}
        label="PIN"
        placeholder="······"
        value={pin}
        onChangeText={setPin}
        error={errors.pin}
        isCode
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="go"
        // A browser selects from a timer, which would also replace the first digits of fast typing.
        selectTextOnFocus={errors.pin !== undefined}
        onSubmitEditing={() => void submitForm()}
        style={styles.pin}
      />
      {errors.form !== undefined && <Banner tone="danger" message={errors.form} />}
      {lockCountdown !== null && (
        <>
          <Banner tone="danger" icon={Lock} message="Too many wrong PINs. Pairing is locked." />
          <Text role="timer" isBold isCentered>
            Try again in {lockCountdown}
          </Text>
        </>
      )}
      <Button
        label="Pair"
        variant="primary"
        isLoading={isPairing}
        disabled={lockCountdown !== null}
        onPress={() => void submitForm()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, padding: spacing.lg },
  pin: { ...typography.title, letterSpacing: spacing.sm, textAlign: 'center' },
});
