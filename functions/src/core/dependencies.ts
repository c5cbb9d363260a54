import type {Mutex} from 'es-toolkit';
import type {App} from 'firebase-admin/app';
import {type Auth, getAuth} from 'firebase-admin/auth';
import {type Firestore, getFirestore} from 'firebase-admin/firestore';
import {
  type CardProcessor,
  createCardProcessor,
} from '../clients/cardProcessor';
import {createLockGateway, type LockGateway} from '../clients/lockGateway';
import {createMailer, type Mailer} from '../clients/mailer';
import type {Configuration} from './configuration';

/** The first parameter of every handler. */
export interface Dependencies {
  configuration: Configuration;
  auth: Auth;
  firestore: Firestore;
  cardProcessor: CardProcessor;
  lockGateway: LockGateway;
  mailer: Mailer;
  /** By the `queueKey` of `runContendedTransaction`. */
  transactionQueues: Map<string, Mutex>;
  getCurrentTimeMs: () => number;
}

export function createDependencies(
  app: App,
  configuration: Configuration,
  getCurrentTimeMs: () => number,
): Dependencies {
  return {
    configuration,
    auth: getAuth(app),
    firestore: getFirestore(app),
    cardProcessor: createCardProcessor(configuration),
    lockGateway: createLockGateway(),
    mailer: createMailer(configuration),
    transactionQueues: new Map(),
    getCurrentTimeMs,
  };
}
