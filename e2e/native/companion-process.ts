// Runs a test companion for the screen tests, whose module system cannot load it.
// It answers each IPC message with the agent's prompts, and ends when the channel closes.
import type { Step } from '../../dev/scripted-agent/script.ts';
import { createTestCompanion } from '../../dev/test-companion/index.ts';

const companion = await createTestCompanion();
const steps: Step[] = [
  { type: 'edit', path: 'src/parser.ts', oldText: 'seconds =', newText: 'seconds +=' },
  { type: 'reply', text: 'The parser is fixed.' },
];
companion.agent.setScript('fix the parser', steps);
companion.agent.setScript('think first', [{ type: 'wait' }, ...steps]);
process.on('message', (message) => {
  if (message === 'releaseGate') companion.agent.releaseGate();
  process.send?.(companion.agent.getPrompts());
});
process.once('disconnect', () => void companion.close());
process.send?.({
  port: companion.port,
  pin: await companion.createPin(),
  projectDirectory: companion.projectDirectory,
});
