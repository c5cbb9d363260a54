import {useCallback, useState} from 'react';
import {v4 as createUuid, v5 as deriveUuid} from 'uuid';

/**
 * The client-made id of a mutation. It stays the same across retries and double
 * taps, so the server applies them once. Renew it after a success.
 */
export function useRequestId() {
  const [requestId, setRequestId] = useState(() => createUuid());
  const renewRequestId = useCallback(() => setRequestId(createUuid()), []);
  return {
    requestId,
    renewRequestId,
    /** Changes with `content`, so that an edit after a lost reply is not ignored as a repeat. */
    deriveRequestId: (content: object) =>
      deriveUuid(JSON.stringify(content), requestId),
  };
}
