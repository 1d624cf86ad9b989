import assert from 'node:assert/strict';
import type { SessionNotification } from '@voice-coding/voice';
import { listItemNames } from '../content.ts';
import type { Observer, SystemProbe } from '../observations.ts';
import type { Listener } from './listener.ts';

/** The app never listens in the background or during a request, and speaks only where it may. */
export function monitorAudioUse(system: SystemProbe): Observer {
  return (observation) => {
    if (observation.type !== 'playbackEnded' || observation.result !== 'completed') return;
    const { text } = observation;
    const { isForeground, isCapturing, audioRoute } = system.getDeviceState();
    const { backgroundRunning, speaksOnLoudspeaker, voiceInterruption } = system.getSettings();
    const mayCapture =
      voiceInterruption &&
      isForeground &&
      audioRoute === 'headset' &&
      !/^(Approve or|Option \d|Which store|Yes or no)/.test(text);
    assert(mayCapture || !isCapturing, `the microphone was open during "${text}"`);
    const maySpeak =
      isForeground || (backgroundRunning && (audioRoute === 'headset' || speaksOnLoudspeaker));
    assert(maySpeak || text.startsWith('<'), `"${text}" was spoken in the background`);
  };
}

/** Asserts that speech over a readout is not sent by itself if it could be the readout's echo. */
export function monitorInterruptions(_system: SystemProbe, listener: Listener): Observer {
  const suspectNames = new Set<string>();
  return (observation) => {
    if (observation.type === 'speechStarted') {
      const { overlap, text } = observation.speech;
      if (overlap === 'short' || overlap === 'longWithEcho')
        for (const name of listItemNames(text)) suspectNames.add(name);
    } else if (observation.type === 'messageSubmitted' && listener.getIntent() !== 'send that') {
      const name = listItemNames(observation.text).find((item) => suspectNames.has(item));
      assert(name === undefined, `${name} may have been an echo, and was sent`);
    }
  };
}

/** Asserts that each notification is true before the clock advances. */
export function monitorNotifications(system: SystemProbe): Observer {
  const { sessions, approvals, questions, turns } = system.stores;
  let falseSince = Infinity;

  function isTrue({ session: { sessionId }, title, body }: SessionNotification): boolean {
    const session = sessions.getState().get(sessionId);
    if (session?.label !== title) return false;
    const isOfSession = (request: { sessionId: string }): boolean =>
      request.sessionId === sessionId;
    const turnState = turns.getState().get(sessionId)?.state;
    const truthByBody: Record<string, boolean> = {
      'Waiting for your approval': [...approvals.getState().values()].some(isOfSession),
      'Has a question': [...questions.getState().values()].some(isOfSession),
      Finished: session.unread && turnState === 'finished',
      'Stopped with an error':
        session.unread && (turnState === 'failed' || turnState === 'interrupted'),
    };
    return truthByBody[body] ?? false;
  }

  return () => {
    const falseItem = system.getDeviceState().notifications.find((item) => !isTrue(item));
    falseSince = falseItem ? Math.min(falseSince, system.now()) : Infinity;
    assert(system.now() <= falseSince, `"${falseItem?.title}: ${falseItem?.body}" is still shown`);
  };
}
