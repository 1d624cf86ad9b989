import { isDeepStrictEqual } from 'node:util';
import {
  createEmitter,
  createUuid,
  type Dispose,
  type Grant,
  type GrantOffers,
  type GrantScope,
} from '@voice-coding/protocol';
import { describeError } from '../../logging/logger.ts';
import type { FeatureContext } from '../feature-context.ts';
import { createRetryingWriter } from '../retrying-writer.ts';
import { createGrantRepository } from './grant-repository.ts';
import { REFUSAL_TEXTS, type GrantRequirement } from './refusals.ts';
import type { RequestedAction, RequirementDependencies } from './request-requirement.ts';

export interface GrantService {
  /** Never rejects: a request that cannot be checked gets a refusal. */
  getRequirement: (request: RequestedAction) => Promise<GrantRequirement>;
  isGranted: (sessionId: string, scope: GrantScope) => boolean;
  /** What the user can grant, in addition to the session's grants, to meet `requirement`. */
  getOffers: (sessionId: string, requirement: GrantRequirement) => GrantOffers;
  /** Call inside a transaction. */
  addGrants: (sessionId: string, scope: GrantScope) => void;
  /** `listener` runs inside the transaction that changes the session's grants. */
  onChanged: (listener: (sessionId: string) => void) => Dispose;
}

/** A stored grant has one prefix, so that each can be revoked separately. */
function splitScope(scope: GrantScope): GrantScope[] {
  if (scope.kind === 'edits') return [scope];
  return scope.prefixes.map((prefix) => ({ kind: 'command', prefixes: [prefix] }));
}

export function registerGrants(
  context: FeatureContext,
  dependencies: RequirementDependencies,
): GrantService {
  const { storage, eventLog, commands, clock, random, logger } = context;
  const repository = createGrantRepository(storage);
  const writeWithRetry = createRetryingWriter(context);
  const changed = createEmitter<[sessionId: string]>();

  function isGranted(sessionId: string, scope: GrantScope): boolean {
    const grants = repository.listGrants(sessionId);
    return splitScope(scope).every((part) =>
      grants.some((grant) => isDeepStrictEqual(grant.scope, part)),
    );
  }

  function omitGrantedPrefixes(sessionId: string, scope: GrantScope): GrantScope {
    if (scope.kind === 'edits') return scope;
    const isMissing = (prefix: string[]): boolean =>
      !isGranted(sessionId, { ...scope, prefixes: [prefix] });
    return { ...scope, prefixes: scope.prefixes.filter(isMissing) };
  }

  function getOffers(sessionId: string, requirement: GrantRequirement): GrantOffers {
    if ('reason' in requirement) {
      const offer = { refusal: REFUSAL_TEXTS[requirement.reason] };
      return { edits: offer, command: offer };
    }
    const scope = omitGrantedPrefixes(sessionId, requirement.scope);
    const grantedKinds = new Set(repository.listGrants(sessionId).map((grant) => grant.scope.kind));
    // Only the grant that adds the second kind changes what the agent can do with the first.
    const letsAgentRunOwnCode = grantedKinds.size > 0 && !grantedKinds.has(scope.kind);
    const offer = { scope, letsAgentRunOwnCode };
    // "Always allow this" fits an edit too, but a request for edits must never approve a command.
    return {
      edits: scope.kind === 'edits' ? offer : { refusal: REFUSAL_TEXTS.notAnEdit },
      command: offer,
    };
  }

  function addGrants(sessionId: string, scope: GrantScope): void {
    for (const part of splitScope(scope)) {
      if (isGranted(sessionId, part)) continue;
      const grant = { id: createUuid(random), sessionId, scope: part, createdAt: clock.now() };
      repository.insertGrant(grant);
      eventLog.publish({ type: 'grant.added', sessionId, grant });
    }
    changed.emit(sessionId);
  }

  function revokeGrants(sessionId: string, grantId?: string): Grant[] {
    const grants = repository.listGrants(sessionId).filter(({ id }) => id === (grantId ?? id));
    for (const { id } of grants) {
      repository.deleteGrant(id);
      eventLog.publish({ type: 'grant.removed', sessionId, grantId: id });
    }
    changed.emit(sessionId);
    return grants;
  }

  // The user may have revoked any grant of a backup since.
  if (context.restoreState.isFirstStart)
    for (const { id } of repository.listAllGrants()) repository.deleteGrant(id);
  eventLog.registerSnapshot('grants', repository.listAllGrants);
  eventLog.subscribe((event) => {
    if (event.type === 'session.cleared') writeWithRetry(() => revokeGrants(event.sessionId));
  });
  commands.registerTransaction('grant.revoke', ({ sessionId, grantId }) => ({
    revokedCount: revokeGrants(dependencies.sessions.getSession(sessionId).id, grantId).length,
  }));

  return {
    async getRequirement(request) {
      try {
        const { getRequestRequirement } = await import('./request-requirement.ts');
        return await getRequestRequirement(dependencies, request);
      } catch (error) {
        logger.warn('grant check failed', {
          sessionId: request.sessionId,
          ...describeError(error),
        });
        return { reason: 'checkFailed' };
      }
    },
    isGranted,
    getOffers,
    addGrants,
    onChanged: changed.subscribe,
  };
}
