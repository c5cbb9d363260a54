import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {idSchema, textSchema} from '../../../domain/schemas/common';
import {loadUser} from '../../../functions/src/data/users';
import {queueNotification} from '../../../functions/src/notifications/queueNotification';
import {loadRiderField} from '../loadRiderField';
import type {OperatorSection} from '../operatorSection';

const fieldsSchema = z.object({
  userId: idSchema,
  title: textSchema.min(1),
  body: textSchema.min(1),
});

export const promotionNotificationSection: OperatorSection = {
  id: 'promotion-notifications',
  title: 'Promotion notifications',

  async loadForms({firestore}) {
    return [
      {
        title: 'Send a promotion notification',
        details: [
          'Only a rider who has turned on Promotions under Notifications receives it.',
        ],
        fields: [
          await loadRiderField(firestore),
          {kind: 'text', name: 'title', label: 'Title'},
          {kind: 'text', name: 'body', label: 'Message'},
        ],
        buttons: [{action: 'sendNotification', label: 'Send notification'}],
      },
    ];
  },

  actions: {
    async sendNotification(dependencies, fields) {
      const {userId, title, body} = fieldsSchema.parse(fields);
      const user = await loadUser(dependencies.firestore, userId);
      const batch = dependencies.firestore.batch();
      queueNotification(batch, dependencies, user, {
        id: randomUUID(),
        category: 'promotions',
        title,
        body,
        target: {kind: 'promotions'},
      });
      await batch.commit();
    },
  },
};
