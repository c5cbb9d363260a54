import {defineCallable} from '../core/callable';
import {defineCreationTrigger} from '../core/triggers';
import {applyAdjustment} from './applyAdjustment';
import {chargePayment} from './chargePayment';
import {createCardSession} from './createCardSession';
import {emailReceipt} from './emailReceipt';
import {getCardProcessorName} from './getCardProcessorName';
import {payOutstandingBalance} from './payOutstandingBalance';
import {reconcilePayments} from './reconcilePayments';
import {sendCardRefund} from './refunds';
import {removePaymentMethod} from './removePaymentMethod';
import {saveCoupon} from './saveCoupon';
import {savePaymentMethod} from './savePaymentMethod';
import {setDefaultPaymentMethod} from './setDefaultPaymentMethod';

export const paymentFunctions = {
  getCardProcessorName: defineCallable(
    'getCardProcessorName',
    getCardProcessorName,
  ),
  createCardSession: defineCallable('createCardSession', createCardSession),
  savePaymentMethod: defineCallable('savePaymentMethod', savePaymentMethod),
  setDefaultPaymentMethod: defineCallable(
    'setDefaultPaymentMethod',
    setDefaultPaymentMethod,
  ),
  removePaymentMethod: defineCallable(
    'removePaymentMethod',
    removePaymentMethod,
  ),
  payOutstandingBalance: defineCallable(
    'payOutstandingBalance',
    payOutstandingBalance,
  ),
  saveCoupon: defineCallable('saveCoupon', saveCoupon),
  emailReceipt: defineCallable('emailReceipt', emailReceipt),
  applyAdjustment: defineCreationTrigger('adjustments', applyAdjustment),
  chargePayment: defineCreationTrigger('payments', chargePayment),
  sendCardRefund: defineCreationTrigger('cardRefunds', sendCardRefund),
};

export const paymentJobs = {reconcilePayments};
