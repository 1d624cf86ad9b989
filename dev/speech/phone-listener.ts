import {
  createUtteranceListener,
  type ListenerEvent,
  type ListenerSettings,
  type Utterance,
  type UtteranceListener,
} from '@voice-coding/voice';
import { createNativeRecognizer } from '../../apps/mobile/src/platform/speech/native/native-recognizer.ts';
import { createVirtualClock, type VirtualClock } from '../simulation/virtual-clock.ts';
import {
  createFakeRecognitionModule,
  type FakeDevice,
  type FakeDeviceSettings,
  type SystemBehavior,
} from './fake-recognition-module.ts';

export interface PhoneListener {
  clock: VirtualClock;
  device: FakeDevice;
  listener: UtteranceListener;
  events: ListenerEvent[];
  utterances: (Utterance & { deliveredAt: number })[];
}

/** Starts the utterance listener on the phone adapter, a fake native module and a virtual clock. */
export function startPhoneListener(
  behavior: SystemBehavior,
  deviceSettings: Partial<FakeDeviceSettings> = {},
  listenerSettings: Partial<ListenerSettings> = {},
): PhoneListener {
  const clock = createVirtualClock();
  const { recognitionModule, device } = createFakeRecognitionModule(behavior, clock);
  Object.assign(device, deviceSettings);
  const events: ListenerEvent[] = [];
  const utterances: PhoneListener['utterances'] = [];
  const listener = createUtteranceListener({
    recognizer: createNativeRecognizer(recognitionModule, behavior.androidApiLevel, clock),
    clock,
    settings: {
      language: 'en-US',
      sensitivity: 'medium',
      vocabulary: [],
      expectsDecision: false,
      ...listenerSettings,
    },
    onEvent(event) {
      events.push(event);
      if (event.type !== 'utterance') return;
      utterances.push({ ...event.utterance, deliveredAt: clock.now() });
    },
  });
  listener.start();
  return { clock, device, listener, events, utterances };
}
