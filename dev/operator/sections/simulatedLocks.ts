import type {Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {parseBikeCode} from '../../../domain/fleet/bikeCode';
import {bikeSchema} from '../../../domain/schemas/fleet';
import {loadRequiredDocument} from '../../../functions/src/core/firestore';
import {
  getFleetsRef,
  getOperatorSettingsRef,
} from '../../../functions/src/data/fleets';
import {createLockControlClient} from '../../lockGateway/controlClient';
import {type LockFault, lockFaultSchema} from '../../lockGateway/lockSettings';
import type {FormField, OperatorSection} from '../operatorSection';

const FAULT_LABELS: Record<LockFault, string> = {
  unreachable: 'Unreachable by network (Bluetooth works)',
  will_not_open: 'Will not open',
  will_not_close: 'Will not close',
  closes_by_hand: 'Closes only by hand',
  server_error: 'Gateway error',
  lost_reply: 'Gateway loses each reply',
};

const BIKE_CODE_FIELD: FormField = {
  kind: 'text',
  name: 'bikeCode',
  label: 'Bike code',
};

const bikeFieldsSchema = z.object({bikeCode: z.string()});
const faultFieldsSchema = z.object({fault: lockFaultSchema});

export const simulatedLockSection: OperatorSection = {
  id: 'locks',
  title: 'Simulated locks',

  async loadForms() {
    const options = lockFaultSchema.options.map(value => ({
      value,
      label: FAULT_LABELS[value],
    }));
    return [
      {
        title: 'Lock fault',
        details: ['The fault lasts until you clear it.'],
        fields: [
          BIKE_CODE_FIELD,
          {kind: 'select', name: 'fault', label: 'Fault', options},
        ],
        buttons: [
          {action: 'setFault', label: 'Set fault'},
          {action: 'clearFault', label: 'Clear fault'},
        ],
      },
      {
        title: 'Repair a bike',
        details: ['Clears the lock fault of a bike that is in maintenance.'],
        fields: [BIKE_CODE_FIELD],
        buttons: [{action: 'repairBike', label: 'Return to service'}],
      },
    ];
  },

  actions: {
    async setFault({firestore}, fields) {
      const {bike, locks} = await loadBikeControls(firestore, fields);
      await locks.configureLock(bike.bleId, faultFieldsSchema.parse(fields));
    },
    async clearFault({firestore}, fields) {
      const {bike, locks} = await loadBikeControls(firestore, fields);
      await locks.configureLock(bike.bleId, {fault: null});
    },
    async repairBike({firestore}, fields) {
      const {bike, bikeRef, locks} = await loadBikeControls(firestore, fields);
      if (bike.status !== 'maintenance') {
        throw new Error(`Bike ${bike.qrCode} is not in maintenance`);
      }
      await locks.configureLock(bike.bleId, {fault: null});
      await bikeRef.update({status: 'available', lockState: 'locked'});
    },
  },
};

async function loadBikeControls(firestore: Firestore, fields: unknown) {
  const {bikeCode} = bikeFieldsSchema.parse(fields);
  const {docs} = await firestore
    .collectionGroup('bikes')
    .where('qrCode', '==', parseBikeCode(bikeCode))
    .limit(1)
    .get();
  const [snapshot] = docs;
  if (!snapshot) {
    throw new Error(`No bike has the code ${bikeCode}`);
  }
  const bike = bikeSchema.parse(snapshot.data());
  const {operatorId} = await loadRequiredDocument(
    getFleetsRef(firestore).doc(bike.fleetId),
  );
  const {lockGatewayUrl} = await loadRequiredDocument(
    getOperatorSettingsRef(firestore, operatorId),
  );
  const locks = createLockControlClient(lockGatewayUrl);
  return {bike, bikeRef: snapshot.ref, locks};
}
