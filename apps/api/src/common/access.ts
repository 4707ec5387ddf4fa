import { ROLES, type Role } from '@frp/core';
import {
  createParamDecorator,
  SetMetadata,
  type CustomDecorator,
  type ExecutionContext,
} from '@nestjs/common';

export interface Principal {
  id: string;
  role: Role;
  sessionId: string;
  expiresAt: Date;
}

export const ACCESS = 'access';
export type AccessRule = 'public' | readonly Role[];

/** Anyone may call this route, signed in or not. */
export const Public = (): CustomDecorator => SetMetadata(ACCESS, 'public');

/** Only these roles may call this route; every role, if none is named. An undeclared route is shut. */
export const Access = (...roles: Role[]): CustomDecorator =>
  SetMetadata(ACCESS, roles.length > 0 ? roles : ROLES);

export const Caller = createParamDecorator(
  (_: unknown, context: ExecutionContext): Principal =>
    context.switchToHttp().getRequest<{ user: Principal }>().user,
);
