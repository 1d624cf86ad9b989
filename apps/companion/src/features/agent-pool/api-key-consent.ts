import { hash } from 'node:crypto';
import type { CreateElicitationRequest } from '@agentclientprotocol/sdk';
import { CommandError, type Session } from '@voice-coding/protocol';
import * as z from 'zod';
import type { AgentService, OptionalApiKey } from '../../agents/index.ts';
import type { Storage } from '../../storage/storage.ts';
import type { AgentHooks } from './agent-hooks.ts';

const responseSchema = z.object({ content: z.object({ billing: z.enum(['account', 'apiKey']) }) });

/** Bills an agent as its CLI would. The CLI's record of the user's answer overrides the companion's. */
export interface ApiKeyConsent {
  /** The variable of an exported key that the user has not agreed to bill. */
  findOmittedVariable: (session: Pick<Session, 'agentId'>) => Promise<string | undefined>;
  /** As `findOmittedVariable`, but asks the user where no answer is recorded. Rejects if they give none. */
  requestOmittedVariable: (session: Session, signal: AbortSignal) => Promise<string | undefined>;
}

function createBillingQuestion(sessionId: string, agentName: string): CreateElicitationRequest {
  const oneOf = [
    { const: 'account', title: 'My account' },
    { const: 'apiKey', title: 'The API key' },
  ];
  return {
    mode: 'form',
    sessionId,
    message: `Your desktop has an API key for ${agentName}, which is charged per use, and also a signed-in account. Which should be billed?`,
    requestedSchema: {
      type: 'object',
      properties: { billing: { type: 'string', oneOf } },
      required: ['billing'],
    },
  };
}

export function createApiKeyConsent(
  { database }: Storage,
  agents: AgentService,
  hooks: AgentHooks,
): ApiKeyConsent {
  const selectConsent = database
    .prepare<[string], number>('SELECT has_consent FROM api_key_consents WHERE key_hash = ?')
    .pluck();
  const replaceConsent = database.prepare<[string, number]>(
    'REPLACE INTO api_key_consents VALUES (?, ?)',
  );

  function findConsent({ value, hasConsent }: OptionalApiKey): boolean | undefined {
    const storedConsent = selectConsent.get(hash('sha256', value));
    return hasConsent ?? (storedConsent === undefined ? undefined : storedConsent === 1);
  }

  async function requestConsent(
    session: Session,
    { value }: OptionalApiKey,
    signal: AbortSignal,
  ): Promise<boolean> {
    const question = createBillingQuestion(session.id, agents.getProfile(session.agentId).name);
    const { data } = responseSchema.safeParse(await hooks.askQuestion(session, question, signal));
    if (!data) {
      throw new CommandError(
        'unavailable',
        `sessionId ${session.id} has no answer to the billing question`,
        'The message was not sent, because it is not settled what to bill. Retry to choose.',
      );
    }
    const hasConsent = data.content.billing === 'apiKey';
    replaceConsent.run(hash('sha256', value), Number(hasConsent));
    return hasConsent;
  }

  return {
    async findOmittedVariable({ agentId }) {
      const apiKey = await agents.findOptionalApiKey(agentId);
      return apiKey && !findConsent(apiKey) ? apiKey.variable : undefined;
    },
    async requestOmittedVariable(session, signal) {
      const apiKey = await agents.findOptionalApiKey(session.agentId);
      if (!apiKey) return undefined;
      const hasConsent = findConsent(apiKey) ?? (await requestConsent(session, apiKey, signal));
      return hasConsent ? undefined : apiKey.variable;
    },
  };
}
