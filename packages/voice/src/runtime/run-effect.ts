import type { Continuation, Effect } from '../dialogue/effects.ts';
import type { Player } from '../output/player.ts';
import type { DialoguePorts, Dispatch } from './ports.ts';

export function createEffectRunner(
  ports: DialoguePorts,
  player: Player,
  dispatch: Dispatch,
): (effect: Effect) => void {
  const { hosts, screen, diffs, getErrorText } = ports;

  function awaitResult<Result>(
    promise: Promise<Result>,
    { onResult, onError }: Continuation<Result>,
  ): void {
    void promise
      .then(onResult, (error: unknown) => onError(getErrorText(error)))
      .then((actions) => dispatch(...actions));
  }

  return (effect) => {
    switch (effect.effect) {
      case 'play':
        player.play(effect.part, effect.options);
        break;
      case 'stopPlayback':
        player.stop();
        break;
      case 'sendCommand': {
        const channel = hosts.getState().get(effect.hostId)?.channel;
        // `sendCommand` has checked that the continuation accepts this command's result.
        if (channel)
          awaitResult(channel.request(effect.commandType, effect.input) as Promise<never>, effect);
        break;
      }
      case 'sendMessage': {
        const result = ports.sendMessage(effect.hostId, effect.message);
        dispatch(
          ...('refusal' in result
            ? effect.onError(result.refusal)
            : effect.onResult(result.messageId)),
        );
        break;
      }
      case 'retryMessage':
        hosts.getState().get(effect.hostId)?.outbox.retry(effect.messageId);
        break;
      case 'discardMessage':
        hosts.getState().get(effect.hostId)?.outbox.discard(effect.messageId);
        break;
      case 'updateDraft': {
        const { hostId, sessionId } = effect.session;
        const drafts = hosts.getState().get(hostId)?.drafts;
        drafts?.setDraft(sessionId, effect.getText(drafts.texts.getState().get(sessionId) ?? ''));
        break;
      }
      case 'readHunks':
        awaitResult(diffs.readHunks(effect.session, effect.scope, effect.file), effect);
        break;
      case 'showSession':
        screen.showSession(effect.session);
        break;
      case 'selectTab':
        screen.selectTab(effect.sessionId, effect.tab);
        break;
      case 'setReviewFocus':
        screen.setReviewFocus(effect.focus);
        break;
      case 'setSpeechRate':
        ports.setSpeechRate(effect.rate);
    }
  };
}
