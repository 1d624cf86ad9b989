import { getFormDraftKey, setFormDraft, type FormKey, type Host } from '@voice-coding/client';
import { useMemo } from 'react';
import { useStore } from 'zustand';

/**
 * Like `useState`, for input that the user has not sent: it outlives the screen and the app's
 * process. `Value` must survive JSON. Set undefined once the input is sent or discarded.
 */
export function useDraft<Value>(
  host: Host,
  key: FormKey,
): [value: Value | undefined, setValue: (value: Value | undefined) => void] {
  const json = useStore(host.drafts.texts, (texts) => texts.get(getFormDraftKey(key)));
  const value = useMemo(() => (json ? (JSON.parse(json) as Value) : undefined), [json]);
  return [value, (newValue) => setFormDraft(host.drafts, key, newValue)];
}
