// Runs a test companion for the screen tests, whose module system cannot load it.
// It answers each IPC message with the agent's prompts, and ends when the channel closes.
import { createTestCompanion } from '../../dev/test-companion/index.ts';

const companion = await createTestCompanion();
companion.agent.setScript('fix the parser', [
  { type: 'edit', path: 'src/parser.ts', oldText: 'seconds =', newText: 'seconds +=' },
  { type: 'reply', text: 'The parser is fixed.' },
]);
process.on('message', () => process.send?.(companion.agent.getPrompts()));
process.once('disconnect', () => void companion.close());
process.send?.({
  port: companion.port,
  pin: await companion.createPin(),
  projectDirectory: companion.projectDirectory,
});
