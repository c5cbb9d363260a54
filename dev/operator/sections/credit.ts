import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {convertToCents} from '../../../domain/billing/money';
import {idSchema} from '../../../domain/schemas/common';
import type {Dependencies} from '../../../functions/src/core/dependencies';
import {amountFieldSchema} from '../amountField';
import {loadRiderField} from '../loadRiderField';
import type {OperatorSection} from '../operatorSection';
import {submitAdjustment} from '../submitAdjustment';

const fieldsSchema = z
  .object({
    requestId: idSchema,
    userId: idSchema,
    operatorId: z.string(),
    amount: amountFieldSchema,
    description: z.string(),
  })
  .transform(({operatorId, ...fields}) => ({
    ...fields,
    operatorId: operatorId || null,
  }));

export const creditSection: OperatorSection = {
  id: 'credit',
  title: 'Wallet credit',

  async loadForms({firestore}) {
    const {docs: operators} = await firestore.collection('operators').get();
    return [
      {
        title: 'Add credit to a wallet',
        fields: [
          {kind: 'hidden', name: 'requestId', value: randomUUID()},
          await loadRiderField(firestore),
          {
            kind: 'select',
            name: 'operatorId',
            label: 'From',
            options: [
              {value: '', label: 'Anyspoke'},
              ...operators.map(operator => ({
                value: operator.id,
                label: operator.get('name'),
              })),
            ],
          },
          {kind: 'text', name: 'amount', label: 'Amount', value: '5.00'},
          {
            kind: 'text',
            name: 'description',
            label: 'Note for the rider',
            value: 'Thanks for riding',
          },
        ],
        buttons: [
          {action: 'grantPromoCredit', label: 'Grant promo credit'},
          {action: 'grantGoodwill', label: 'Grant goodwill'},
        ],
      },
    ];
  },

  actions: {
    grantPromoCredit: (dependencies, fields) =>
      submitCredit(dependencies, 'promo_credit', fields),
    grantGoodwill: (dependencies, fields) =>
      submitCredit(dependencies, 'goodwill', fields),
  },
};

function submitCredit(
  dependencies: Dependencies,
  type: 'promo_credit' | 'goodwill',
  fields: unknown,
): Promise<void> {
  const {requestId, amount, ...credit} = fieldsSchema.parse(fields);
  const amountCents = convertToCents(
    amount,
    dependencies.configuration.CURRENCY,
  );
  return submitAdjustment(dependencies, requestId, {
    ...credit,
    type,
    amountCents,
  });
}
