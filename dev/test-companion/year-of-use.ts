import { randomInt, randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { TestWorkspace } from './workspace.ts';

const PROJECT_COUNT = 200;
const SESSIONS_PER_PROJECT = 10;
const TASKS_PER_PROJECT = 25;
const RESOLVED_TASK_FRACTION = 0.9;
const YEAR_MS = 365 * 24 * 3_600_000;
const WORDS = readFileSync(join(import.meta.dirname, '../../docs/protocol.md'), 'utf8').split(
  /\W+/,
);

export function createText(length: number): string {
  const words = Array.from({ length }, () => WORDS[randomInt(WORDS.length)]);
  return words.join(' ').slice(0, length).trim();
}

/** Adds 200 projects, 2,000 finished sessions and 5,000 tasks to the stopped companion's database. */
export function seedYearOfUse(
  { dataDirectory, homeDirectory }: TestWorkspace,
  agentId: string,
): void {
  using database = new DatabaseSync(join(dataDirectory, 'companion.sqlite'));
  const choices = Array.from({ length: 5 }, (_, index) => ({
    id: `choice-${index}`,
    name: `Choice ${index}`,
    description: createText(50),
  }));

  function insertRow(table: string, row: Record<string, string | number | null>): void {
    const columns = Object.keys(row);
    database
      .prepare(`INSERT INTO ${table} (${columns.join()}) VALUES (:${columns.join(', :')})`)
      .run(row);
  }

  function insertSession(projectId: string, workDir: string): void {
    const sessionId = randomUUID();
    const timestamp = Date.now() - randomInt(YEAR_MS);
    insertRow('sessions', {
      id: sessionId,
      project_id: projectId,
      agent_id: agentId,
      label: createText(20),
      work_dir: workDir,
      turn_status: 'finished',
      status_text: createText(200),
      last_message_at: timestamp,
      updated_at: timestamp,
    });
    const controls = {
      sessionId,
      modes: choices,
      modeId: 'choice-0',
      asksBeforeActing: true,
      models: choices,
      modelId: 'choice-0',
      plan: [],
      supportsSteering: true,
    };
    insertRow('session_controls', { session_id: sessionId, controls: JSON.stringify(controls) });
  }

  function insertTask(projectId: string): void {
    const isResolved = Math.random() < RESOLVED_TASK_FRACTION;
    insertRow('tasks', {
      id: randomUUID(),
      project_id: projectId,
      description: createText(120),
      resolution: isResolved ? createText(120) : null,
      state: isResolved ? 'resolved' : 'open',
      updated_at: Date.now() - randomInt(YEAR_MS),
    });
  }

  database.exec('BEGIN');
  for (let projectIndex = 0; projectIndex < PROJECT_COUNT; projectIndex++) {
    const name = `project-${projectIndex}`;
    const project = { id: randomUUID(), name, path: join(homeDirectory, name), active: 1 };
    mkdirSync(project.path);
    insertRow('projects', project);
    for (let index = 0; index < SESSIONS_PER_PROJECT; index++)
      insertSession(project.id, project.path);
    for (let index = 0; index < TASKS_PER_PROJECT; index++) insertTask(project.id);
  }
  database.exec('COMMIT');
}
