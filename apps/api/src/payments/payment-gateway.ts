/**
 * What a payment vendor must do. Every call is idempotent on `orderId`, which is what lets the
 * server repeat one after a crash without moving money twice.
 */
export abstract class PaymentGateway {
  /** Holds at least this amount, raising the order's hold if it has one. False if declined. */
  abstract authorise(orderId: string, centavos: number): Promise<boolean>;

  /** Takes this amount from the hold and frees the rest. False if there is no such hold. */
  abstract capture(orderId: string, centavos: number): Promise<boolean>;

  /** Frees the order's hold, if it has one. */
  abstract release(orderId: string): Promise<void>;
}
