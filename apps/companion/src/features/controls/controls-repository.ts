import type { SessionControls } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';

export type Selection = Pick<SessionControls, 'modeId' | 'modelId'>;
export type StoredControls = Omit<SessionControls, 'slashCommands'>;

export interface ControlsRepository {
  listControls: () => StoredControls[];
  findControls: (sessionId: string) => StoredControls | undefined;
  saveControls: (controls: StoredControls) => void;
  findSelection: (sessionId: string) => Selection | undefined;
  saveSelection: (sessionId: string, selection: Partial<Selection>) => void;
  /** Clears each selected mode, and each reported mode that does not ask. */
  resetModes: () => void;
}

const parseControls = (json: string): StoredControls => JSON.parse(json) as StoredControls;

export function createControlsRepository(storage: Storage): ControlsRepository {
  storage.applyMigrations('controls', import.meta.dirname);
  const { database } = storage;
  const selectAll = database.prepare<[], string>('SELECT controls FROM session_controls').pluck();
  const selectControls = database
    .prepare<[string], string>('SELECT controls FROM session_controls WHERE session_id = ?')
    .pluck();
  const upsertControls = database.prepare<[string, string]>(
    `INSERT INTO session_controls (session_id, controls) VALUES (?, ?)
     ON CONFLICT (session_id) DO UPDATE SET controls = excluded.controls`,
  );
  const selectSelection = database.prepare<[string], Selection>(
    `SELECT selected_mode_id AS modeId, selected_model_id AS modelId
     FROM session_controls WHERE session_id = ?`,
  );
  const updateSelection = database.prepare<[Selection, string]>(
    `UPDATE session_controls SET selected_mode_id = coalesce(:modeId, selected_mode_id),
       selected_model_id = coalesce(:modelId, selected_model_id)
     WHERE session_id = ?`,
  );

  return {
    listControls: () => selectAll.all().map(parseControls),
    findControls: (sessionId) => selectControls.all(sessionId).map(parseControls)[0],
    saveControls: (controls) =>
      void upsertControls.run(controls.sessionId, JSON.stringify(controls)),
    findSelection: (sessionId) => selectSelection.get(sessionId),
    saveSelection: (sessionId, { modeId = null, modelId = null }) =>
      void updateSelection.run({ modeId, modelId }, sessionId),
    resetModes: () =>
      void database.exec(
        `UPDATE session_controls SET selected_mode_id = NULL,
           controls = iif(controls ->> 'asksBeforeActing', controls,
             json_set(controls, '$.modeId', NULL, '$.asksBeforeActing', json('true')))`,
      ),
  };
}
