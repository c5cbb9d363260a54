import {formatMoney} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import type {Dependencies} from '../../../functions/src/core/dependencies';
import {
  faultKindSchema,
  faultRuleSchema,
  operationSchema,
} from '../../cardProcessor/faults';
import {createSimulatorClient} from '../../cardProcessor/simulatorClient';
import type {FormField, OperatorSection} from '../operatorSection';

const MAX_CHARGE_COUNT = 20;

export const cardProcessorSection: OperatorSection = {
  id: 'card-processor',
  title: 'Card processor',

  async loadForms(dependencies) {
    const {faultRules, charges} =
      await connectSimulator(dependencies).getReport();
    return [
      {
        title: 'Faults',
        details: faultRules.map(
          ({operation, kind, count}) =>
            `Active: ${kind} on ${count ? 'the next' : 'every'} ${operation}`,
        ),
        fields: [
          createSelectField('operation', 'Request', operationSchema.options),
          createSelectField('kind', 'Fault', faultKindSchema.options),
          {
            kind: 'text',
            name: 'declineReason',
            label: 'Decline reason',
            value: 'Insufficient funds.',
          },
        ],
        buttons: [
          {action: 'failNextRequest', label: 'Fail the next request'},
          {action: 'failEveryRequest', label: 'Fail every request'},
          {action: 'clearFaults', label: 'Clear all faults'},
        ],
      },
      {
        title: 'Latest charges',
        details: charges
          .slice(-MAX_CHARGE_COUNT)
          .reverse()
          .map(
            ({amountCents, currency, last4, customerId}) =>
              `${formatMoney(DEFAULT_LOCALE, amountCents, currency)} on card ${last4} of ${customerId}`,
          ),
        fields: [],
        buttons: [],
      },
    ];
  },

  actions: {
    failNextRequest: (dependencies, fields) =>
      connectSimulator(dependencies).setFault({
        ...faultRuleSchema.parse(fields),
        count: 1,
      }),
    failEveryRequest: (dependencies, fields) =>
      connectSimulator(dependencies).setFault(faultRuleSchema.parse(fields)),
    clearFaults: dependencies => connectSimulator(dependencies).clearFaults(),
  },
};

function connectSimulator({configuration}: Dependencies) {
  return createSimulatorClient(configuration.CARD_PROCESSOR_URL);
}

function createSelectField(
  name: string,
  label: string,
  values: string[],
): FormField {
  const options = values.map(value => ({
    value,
    label: value.replace(/_/g, ' '),
  }));
  return {kind: 'select', name, label, options};
}
