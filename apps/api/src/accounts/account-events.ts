import { OnEvent } from '@nestjs/event-emitter';

export const ACCOUNT_CHANGED = 'account.changed';

/**
 * Calls the method with the `User` after any change to it. The request that made the change waits
 * for the method and fails with it, and may be repeated, so the method must be safe to repeat.
 */
export const OnAccountChanged = (): MethodDecorator =>
  OnEvent(ACCOUNT_CHANGED, { suppressErrors: false });
