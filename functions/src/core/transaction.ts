import type {
  DocumentData,
  DocumentReference,
  Firestore,
  Transaction as FirestoreTransaction,
  PartialWithFieldValue,
  Precondition,
  UpdateData,
  WithFieldValue,
} from 'firebase-admin/firestore';

/** Reads and writes may come in any order. A read does not see the transaction's own writes. */
export interface Transaction extends Pick<
  FirestoreTransaction,
  'get' | 'getAll'
> {
  create<Model>(
    reference: DocumentReference<Model>,
    data: WithFieldValue<Model>,
  ): void;
  set<Model>(
    reference: DocumentReference<Model>,
    data: WithFieldValue<Model>,
  ): void;
  merge<Model>(
    reference: DocumentReference<Model>,
    data: PartialWithFieldValue<Model>,
  ): void;
  update<Model, StoredModel extends DocumentData>(
    reference: DocumentReference<Model, StoredModel>,
    data: UpdateData<StoredModel>,
    precondition?: Precondition,
  ): void;
  delete(reference: DocumentReference<unknown>): void;
}

/** Buffers the writes of `runBody` until it returns, because Firestore rejects a read after a write. */
export function runTransaction<Result>(
  firestore: Firestore,
  runBody: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async transaction => {
    const writes: (() => void)[] = [];
    const result = await runBody({
      get: transaction.get.bind(transaction),
      getAll: transaction.getAll.bind(transaction),
      create: (reference, data) =>
        writes.push(() => transaction.create(reference, data)),
      set: (reference, data) =>
        writes.push(() => transaction.set(reference, data)),
      merge: (reference, data) =>
        writes.push(() => transaction.set(reference, data, {merge: true})),
      update: (reference, data, precondition = {exists: true}) =>
        writes.push(() => transaction.update(reference, data, precondition)),
      delete: reference => writes.push(() => transaction.delete(reference)),
    });
    writes.forEach(applyWrite => applyWrite());
    return result;
  });
}
