import {skipToken} from '@reduxjs/toolkit/query';
import type {Receipt} from '../../../domain/schemas/receipt';
import {useWatchReceiptQuery} from '../../redux/api/receiptsApi';
import {type Listener, useListener} from '../useListener';
import {useUser} from '../useUser';

/** The value is null until the user has a receipt with this id. A null `receiptId` reads nothing. */
export function useReceipt(receiptId: string | null): Listener<Receipt | null> {
  const userId = useUser().id;
  const receipts = useListener(
    useWatchReceiptQuery(receiptId === null ? skipToken : {userId, receiptId}),
  );
  return {...receipts, value: receipts.value && (receipts.value[0] ?? null)};
}
