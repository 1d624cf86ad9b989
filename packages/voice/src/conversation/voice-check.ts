import type { ConversationContext } from './conversation-context.ts';

/** Looks for an offline voice before the first readout needs one, which also warms the engine. */
export function startVoiceCheck(context: ConversationContext): void {
  const { engines, screen, settings, updateStatus } = context;
  let checkedLanguage: string | null = null;

  function checkVoices(): void {
    const { readouts, language } = settings.getState();
    // The user can install a voice while the app is in the background.
    if (!screen.isForeground.getState()) checkedLanguage = null;
    else if (readouts && language !== checkedLanguage && screen.visibleSession.getState()) {
      checkedLanguage = language;
      engines.synthesizer.listVoices(language).then(
        (voices) => updateStatus({ hasOfflineVoice: voices.length > 0 }),
        () => updateStatus({ hasOfflineVoice: false }),
      );
    }
  }

  context.observe(settings, checkVoices);
  context.observe(screen.visibleSession, checkVoices);
  context.observe(screen.isForeground, checkVoices);
}
