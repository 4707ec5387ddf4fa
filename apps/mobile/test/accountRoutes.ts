import {
  ACCOUNT_WORDS,
  AddressPayload,
  ProfilePayload,
  SignInPayload,
  SignUpPayload,
  type Address,
  type User,
} from '@frp/core';
import { readBody, Refusal, server } from './server';

export const PASSWORD = 'kalye1234';

export const accounts: { user: User; password: string }[] = [];
export const addresses: Address[] = [];

export function addUser(details: Partial<User> = {}, password = PASSWORD): User {
  const user: User = {
    id: server.newId(),
    role: 'customer',
    name: 'Test User',
    mobile: `+63917000000${accounts.length}`,
    email: `user${accounts.length}@example.com`,
    status: 'active',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...(details.role === 'driver' && { vehicleType: 'motorbike', plate: 'ABC1234' }),
    ...details,
  };
  accounts.push({ user, password });
  return user;
}

export function addAccountRoutes() {
  accounts.length = 0;
  addresses.length = 0;

  server.on('POST /auth/signup', ({ body }) => {
    const { password, ...details } = readBody(SignUpPayload, body);
    if (accounts.some(({ user }) => user.mobile === details.mobile)) {
      throw new Refusal('invalid', { fields: { mobile: ACCOUNT_WORDS.mobileTaken } });
    }
    const status = details.role === 'customer' ? 'active' : 'pending';
    return server.sessionFor(addUser({ ...details, status }, password));
  });
  server.on('POST /auth/login', ({ body }) => {
    const { login, password } = readBody(SignInPayload, body);
    const account = accounts.find(({ user }) => [user.mobile, user.email].includes(login));
    if (account?.password !== password) throw new Refusal('wrong_credentials');
    return server.sessionFor(account.user);
  });
  server.on('POST /auth/refresh', ({ body }) => {
    const user = server.refreshTokens.get(body.refreshToken);
    if (!user) throw new Refusal('unauthenticated');
    server.refreshTokens.delete(body.refreshToken);
    return server.sessionFor(user);
  });
  server.on('POST /auth/logout', ({ body }) => void server.refreshTokens.delete(body.refreshToken));

  server.on('GET /me', ({ user }) => user);
  server.on('PATCH /me', ({ user, body }) => Object.assign(user, readBody(ProfilePayload, body)));
  server.on('POST /me/deletion', ({ user }) =>
    Object.assign(user, { status: 'deletion_requested' }),
  );

  const indexOf = ({ id }) => addresses.findIndex((address) => address.id === id);
  server.on('GET /me/addresses', () => ({ items: addresses }));
  server.on('POST /me/addresses', ({ user, body }) => {
    addresses.push({ id: server.newId(), userId: user.id, ...readBody(AddressPayload, body) });
    return addresses.at(-1);
  });
  server.on('PATCH /me/addresses/:id', ({ params, body }) =>
    Object.assign(addresses[indexOf(params)], body),
  );
  server.on('DELETE /me/addresses/:id', ({ params }) => void addresses.splice(indexOf(params), 1));

  server.on('GET /orders', () => ({ items: [] }));
}
