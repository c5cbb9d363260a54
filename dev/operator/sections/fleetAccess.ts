import {fleetAccessSchema} from '../../../domain/schemas/user';
import {getFleetsRef} from '../../../functions/src/data/fleets';
import {getFleetAccessRef} from '../../../functions/src/data/users';
import {loadRiderField} from '../loadRiderField';
import type {OperatorSection} from '../operatorSection';

const fieldsSchema = fleetAccessSchema.pick({userId: true, fleetId: true});

export const fleetAccessSection: OperatorSection = {
  id: 'fleet-access',
  title: 'Fleet access',

  async loadForms({firestore}) {
    const riderField = await loadRiderField(firestore);
    const {docs} = await getFleetsRef(firestore)
      .where('private', '==', true)
      .get();
    return docs.map(fleet => ({
      title: fleet.data().name,
      fields: [{kind: 'hidden', name: 'fleetId', value: fleet.id}, riderField],
      buttons: [
        {action: 'grantAccess', label: 'Grant access'},
        {action: 'revokeAccess', label: 'Revoke access'},
      ],
    }));
  },

  actions: {
    grantAccess({firestore, getCurrentTimeMs}, fields) {
      const {userId, fleetId} = fieldsSchema.parse(fields);
      return getFleetAccessRef(firestore, userId, fleetId).set({
        userId,
        fleetId,
        grantedAt: getCurrentTimeMs(),
      });
    },
    revokeAccess({firestore}, fields) {
      const {userId, fleetId} = fieldsSchema.parse(fields);
      return getFleetAccessRef(firestore, userId, fleetId).delete();
    },
  },
};
