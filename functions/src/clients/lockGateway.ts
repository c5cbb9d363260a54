import * as logger from 'firebase-functions/logger';
import type {OperatorSettings} from '../../../domain/schemas/fleet';
import {
  type LockReply,
  lockReplySchema,
  type LockRequest,
} from '../../../domain/schemas/lock';
import {SECOND_MS} from '../../../domain/time';

const GATEWAY_TIMEOUT_MS = 8 * SECOND_MS;

export interface LockGateway {
  /** Resolves with null without a valid reply. The lock may still have acted. */
  exchangeMessage(
    settings: Pick<OperatorSettings, 'lockGatewayUrl' | 'lockGatewayKey'>,
    bleId: string,
    request: LockRequest,
  ): Promise<LockReply | null>;
}

export function createLockGateway(): LockGateway {
  return {
    async exchangeMessage({lockGatewayUrl, lockGatewayKey}, bleId, request) {
      try {
        const response = await fetch(
          `${lockGatewayUrl}/locks/${encodeURIComponent(bleId)}/messages`,
          {
            method: 'POST',
            headers: {
              Authorization: `Bearer ${lockGatewayKey}`,
              'Content-Type': 'application/json',
            },
            body: JSON.stringify(request),
            signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
          },
        );
        const body = await response.text();
        if (!response.ok) {
          throw new Error(`The gateway returned status ${response.status}`);
        }
        return lockReplySchema.parse(JSON.parse(body));
      } catch (error) {
        logger.warn(`No reply from lock ${bleId}: ${error}`);
        return null;
      }
    },
  };
}
