import type { Dispose } from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { advanceDialogue, createDialogueState, getNextDeadline } from '../dialogue/dialogue.ts';
import type { ScreenEvent } from '../dialogue/events.ts';
import type { SessionKey } from '../dialogue/hosts.ts';
import { findNextSession } from '../dialogue/next-session.ts';
import type { Action } from '../dialogue/state.ts';
import { getStatus } from '../dialogue/status.ts';
import { createPlayer } from '../output/player.ts';
import { createMediaDriver } from './media-driver.ts';
import { followMessages } from './message-feed.ts';
import { createMicrophoneDriver } from './microphone-driver.ts';
import { observeHost } from './observe-host.ts';
import type { DialoguePorts, VoiceStatus } from './ports.ts';
import { createEffectRunner } from './run-effect.ts';
import { createKeyedSubscription } from './subscription.ts';

export interface Dialogue {
  status: StoreApi<VoiceStatus>;
  dispatch: (event: ScreenEvent) => void;
  /** The session that "next session" would open. */
  findNextSession: () => SessionKey | undefined;
  /** Opens the recognizer again, after a tap, a permission change or a download. */
  restartListening: () => void;
  dispose: Dispose;
}

/** Connects the pure dialogue to the engines, the hosts and the clock. It needs no screen. */
export function startDialogue(ports: DialoguePorts): Dialogue {
  const { engines, clock, settings, isForeground, hosts } = ports;
  let state = createDialogueState(
    {
      settings: settings.getState(),
      isForeground: isForeground.getState(),
      backgroundSupport: engines.media.backgroundSupport,
      audioRoute: engines.media.getAudioRoute(),
      outputLatencyMs: engines.outputLatencyMs,
      parseDiff: ports.diffs.parseDiff,
    },
    clock.getMonotonicTime(),
  );
  /** The first step is being applied. An effect can cause the next one synchronously. */
  const pendingSteps: Action[][] = [];
  let isDisposed = false;

  const status = createStore<VoiceStatus>(() => ({
    ...getStatus(state),
    partialTranscript: '',
    level: 0,
  }));
  const player = createPlayer(engines, clock, (result) =>
    dispatch({ type: 'playbackEnded', result }),
  );
  const runEffect = createEffectRunner(ports, player, dispatch);
  const microphone = createMicrophoneDriver(ports, {
    getState: () => state,
    dispatch,
    onSignal: status.setState,
  });
  const media = createMediaDriver(ports, dispatch);
  const setDeadline = createKeyedSubscription((deadline: number) =>
    clock.setTimeout(() => {
      // A timer can fire a moment early. The same deadline then needs a new one.
      setDeadline(null);
      dispatch({ type: 'deadlineReached' });
    }, deadline - clock.getMonotonicTime()),
  );
  const setFollowedSession = createKeyedSubscription(({ hostId, sessionId }: SessionKey) => {
    const host = hosts.getState().get(hostId);
    return host && followMessages(host, sessionId, dispatch);
  });
  // Listing the voices before the first readout also warms the engine.
  const setCheckedLanguage = createKeyedSubscription((language: string): undefined => {
    void engines.synthesizer
      .listVoices(language)
      .catch(() => [])
      .then((voices) => dispatch({ type: 'voicesChecked', hasOfflineVoice: voices.length > 0 }));
  });

  function applyStep(actions: Action[]): void {
    const result = advanceDialogue(state, actions, clock.getMonotonicTime());
    state = result.state;
    // The microphone is muted before a playback starts.
    microphone.applyState(state);
    result.effects.forEach(runEffect);
    media.applyState(state);

    const { environment, focus } = state;
    const deadline = getNextDeadline(state);
    const needsVoice = environment.settings.readouts && environment.isForeground && focus.session;
    setDeadline(Number.isFinite(deadline) ? deadline : null);
    setFollowedSession(focus.session);
    setCheckedLanguage(needsVoice ? environment.settings.language : null);
    const nextStatus = { ...status.getState(), ...getStatus(state) };
    if (!shallow(nextStatus, status.getState())) status.setState(nextStatus);
  }

  function dispatch(...actions: Action[]): void {
    if (isDisposed || pendingSteps.push(actions) > 1) return;
    try {
      for (const step of pendingSteps) applyStep(step);
    } finally {
      pendingSteps.length = 0;
    }
  }

  const subscriptions = [
    settings.subscribe((value) =>
      dispatch({ type: 'environmentChanged', changes: { settings: value } }),
    ),
    isForeground.subscribe((value) =>
      dispatch({ type: 'environmentChanged', changes: { isForeground: value } }),
    ),
    ports.attachToHosts((host) => observeHost(host, dispatch)),
  ];

  return {
    status,
    dispatch,
    findNextSession: () => findNextSession(state),
    restartListening: microphone.restart,
    dispose() {
      isDisposed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      setDeadline(null);
      setFollowedSession(null);
      player.stop();
      microphone.dispose();
      media.dispose();
    },
  };
}
