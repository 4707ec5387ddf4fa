import type { Point } from '../basics/geo';
import type { VehicleType } from '../fares/models';

export const SIGN_UP_ROLES = ['customer', 'driver', 'restaurant'] as const;
export const ROLES = [...SIGN_UP_ROLES, 'admin'] as const;
export type SignUpRole = (typeof SIGN_UP_ROLES)[number];
export type Role = (typeof ROLES)[number];

export const USER_STATUSES = ['active', 'pending', 'suspended', 'deletion_requested'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export interface User {
  id: string;
  role: Role;
  name: string;
  /** Empty for an administrator who gave none, and once the account is erased. */
  mobile: string;
  email: string;
  status: UserStatus;
  createdAt: string;
  vehicleType?: VehicleType;
  plate?: string;
  deletionRequestedAt?: string;
  erasedAt?: string;
}

export interface Session {
  accessToken: string;
  refreshToken: string;
  user: User;
}

export interface Address extends Point {
  id: string;
  userId: string;
  label: string;
}

/** The same for every login, so it tells nothing about which accounts exist. */
export interface ResetStarted {
  delivery: 'email' | 'operator';
}

/** A reset that waits for an administrator to give its code by phone. */
export interface WaitingReset {
  id: string;
  user: User;
  requestedAt: string;
  codeExpiresAt: string | null;
}

export interface IssuedResetCode {
  code: string;
  expiresAt: string;
}

export const isBlocked = ({ status }: Pick<User, 'status'>): boolean =>
  status === 'suspended' || status === 'deletion_requested';
