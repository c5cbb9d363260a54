import {z} from 'zod';

export const operationSchema = z.enum([
  'charge',
  'verify',
  'refund',
  'save',
  'session',
  'lookup',
  'delete',
]);
export type Operation = z.infer<typeof operationSchema>;

/** docs/card-processor.md describes each kind. */
export const faultKindSchema = z.enum([
  'decline',
  'timeout',
  'unavailable',
  'server_error',
  'late_server_error',
  'lost_reply',
]);

export interface Fault {
  kind: z.infer<typeof faultKindSchema>;
  declineReason?: string;
}

/** Called once for each API request. Null handles the request normally. */
export type FaultSelector = (request: {
  operation: Operation;
  idempotencyKey: string;
}) => Fault | null;

export const faultRuleSchema = z.object({
  operation: operationSchema,
  kind: faultKindSchema,
  declineReason: z.string().optional(),
  /** The number of requests to affect. Without it, the rule lasts until it is cleared. */
  count: z.number().int().positive().optional(),
});
export type FaultRule = z.infer<typeof faultRuleSchema>;

/** Holds one rule for each operation; a rule takes precedence over the selector. */
export function createFaultInjector() {
  const rulesByOperation = new Map<Operation, FaultRule>();
  let customSelector: FaultSelector | null = null;

  const selectFault: FaultSelector = request => {
    const rule = rulesByOperation.get(request.operation);
    if (rule?.count === 1) {
      rulesByOperation.delete(rule.operation);
    } else if (rule?.count) {
      rulesByOperation.set(rule.operation, {...rule, count: rule.count - 1});
    }
    return rule ?? customSelector?.(request) ?? null;
  };

  return {
    selectFault,
    getFaultRules: () => [...rulesByOperation.values()],
    setFault(rule: FaultRule) {
      rulesByOperation.set(rule.operation, rule);
    },
    setFaultSelector(selector: FaultSelector) {
      customSelector = selector;
    },
    clearFaults() {
      rulesByOperation.clear();
      customSelector = null;
    },
  };
}
