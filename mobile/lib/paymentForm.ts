import {
  idField,
  isFutureTransfer,
  newTransferSchema,
  PAYMENT_METHODS,
  rupiahField,
  type NewTransfer,
  type Payment,
} from '@pondok/core';
import { z } from 'zod';
import { ApiError } from './http';

const lineSchema = z.discriminatedUnion('isChosen', [
  z.object({ isChosen: z.literal(true), billId: idField, amount: rupiahField }),
  z.object({ isChosen: z.literal(false), billId: idField, amount: z.unknown() }),
]);

const fields = newTransferSchema.pick({ id: true, transferDate: true }).extend({
  method: z.enum(PAYMENT_METHODS),
  /** A photo on the device, uploaded on saving. */
  photo: z.string().nullish(),
  lines: z.array(lineSchema),
});

export function paymentFormSchema(today: string): typeof fields {
  return fields
    .refine(({ method, photo }) => method === 'cash' || Boolean(photo), {
      path: ['photo'],
      error: 'required',
    })
    .refine(({ transferDate }) => !isFutureTransfer(transferDate, today), {
      path: ['transferDate'],
      error: 'in_future',
    })
    .refine(({ lines }) => lines.some(({ isChosen }) => isChosen), {
      path: ['chosen'],
      error: 'no_bill_chosen',
    });
}

/** A retry is answered with what the first try stored, and the payer may have changed the form since. */
export function requireStoredAsSent(
  sent: Pick<NewTransfer, 'parts' | 'transferDate'>,
  stored: Payment[],
): void {
  const isStored = ({ billId, amount }: NewTransfer['parts'][number]): boolean =>
    stored.some(
      (payment) =>
        payment.billId === billId &&
        payment.claimedAmount === amount &&
        payment.transferDate === sent.transferDate,
    );
  if (stored.length !== sent.parts.length || !sent.parts.every(isStored))
    throw new ApiError(200, 'saved_differently');
}
