import { getHostKey } from '../storage/document-keys.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import type { CollectionStore } from '../stores/collection-store.ts';
import { KEY_SEPARATOR, loadSessionValues, type SessionSource } from './session-values.ts';

/** A form's draft is deleted with its session, if it has one, and otherwise by Unpair. */
export interface FormKey {
  sessionId?: string;
  name: string;
}

/** All unsent input except attachments. Persisted. */
export interface Drafts {
  /** A composer's text by `sessionId`, and a form's JSON by `getFormDraftKey`. */
  texts: CollectionStore<string>;
  /** An empty `text` removes the draft. */
  setDraft: (key: string, text: string) => void;
}

export function getFormDraftKey({ sessionId = '', name }: FormKey): string {
  return `${sessionId}${KEY_SEPARATOR}${name}`;
}

export function getFormDraft(drafts: Drafts, key: FormKey): unknown {
  const json = drafts.texts.getState().get(getFormDraftKey(key));
  return json && JSON.parse(json);
}

/** An undefined `value` removes the draft. */
export function setFormDraft(drafts: Drafts, key: FormKey, value: unknown): void {
  drafts.setDraft(getFormDraftKey(key), value === undefined ? '' : JSON.stringify(value));
}

export async function loadDrafts(
  documents: DocumentStorage,
  hostId: string,
  source: SessionSource,
): Promise<Drafts> {
  const key = getHostKey(hostId, 'drafts');
  const { values, setValue } = await loadSessionValues(
    documents,
    key,
    source,
    (text: string) => text,
  );
  return { texts: values, setDraft: (draftKey, text) => setValue(draftKey, text || null) };
}
