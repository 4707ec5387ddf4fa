import { startServer } from '../../../testing/server';

const JUAN = {
  role: 'customer',
  name: '  Juan   dela Cruz ',
  mobile: '09171234567',
  email: ' Juan@Example.com ',
  password: 'adobo4life',
};

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const signIn = (login, password) => server.anonymous.post('/auth/login', { login, password });
const refresh = (refreshToken) => server.anonymous.post('/auth/refresh', { refreshToken });

describe('signing up', () => {
  test('a 7-character password is refused on its field and makes no account', async () => {
    const { body } = await server.anonymous
      .post('/auth/signup', { ...JUAN, password: 'abc1234' })
      .expect(422);
    expect(body).toMatchObject({
      code: 'invalid',
      fields: { password: 'Use at least 8 characters.' },
    });
    expect(await server.db.collection('users').countDocuments({ email: 'juan@example.com' })).toBe(
      0,
    );
  });

  test('a number typed two ways is one account', async () => {
    const { body } = await server.anonymous.post('/auth/signup', JUAN).expect(201);
    expect(body.user).toMatchObject({
      name: 'Juan dela Cruz',
      mobile: '+639171234567',
      email: 'juan@example.com',
      status: 'active',
    });
    for (const login of ['+63 917 123 4567', 'JUAN@example.com']) {
      expect((await signIn(login, JUAN.password).expect(200)).body.user.id).toBe(body.user.id);
    }
    const again = await server.anonymous
      .post('/auth/signup', { ...JUAN, mobile: '917-123-4567' })
      .expect(422);
    expect(Object.keys(again.body.fields)).toEqual(['mobile', 'email']);
  });

  test('a driver needs a vehicle and waits for approval; nobody signs up as an administrator', async () => {
    const driver = { ...JUAN, role: 'driver', mobile: '09170000001', email: 'd@example.com' };
    const bare = await server.anonymous.post('/auth/signup', driver).expect(422);
    expect(Object.keys(bare.body.fields)).toEqual(['vehicleType', 'plate']);
    const { body } = await server.anonymous
      .post('/auth/signup', { ...driver, vehicleType: 'car', plate: 'abc-1234', status: 'active' })
      .expect(201);
    expect(body.user).toMatchObject({ status: 'pending', plate: 'ABC1234' });
    const admin = await server.anonymous
      .post('/auth/signup', { ...driver, role: 'admin' })
      .expect(422);
    expect(admin.body.fields).toHaveProperty('role');
  });

  test('ten sign-ups at once with one number make one account', async () => {
    const details = (n) => ({ ...JUAN, mobile: '09170000002', email: `twin${n}@example.com` });
    const replies = await Promise.all(
      [...Array(10).keys()].map((n) => server.anonymous.post('/auth/signup', details(n))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(422)]);
  });
});

describe('tokens', () => {
  test('an unknown account and a wrong password get the same answer', async () => {
    const user = await server.user();
    const wrong = await signIn(user.email, 'wrong-one-1').expect(401);
    expect((await signIn('nobody@example.com', 'wrong-one-1').expect(401)).body).toEqual(
      wrong.body,
    );
  });

  test('an access token lasts 15 minutes, and the refresh token renews it', async () => {
    const user = await server.user();
    const first = server.withToken(user.token());
    server.clock.advance(14 * 60);
    await first.get('/me').expect(200);
    server.clock.advance(61);
    await first.get('/me').expect(401);
    const { body } = await refresh(user.refreshToken).expect(200);
    await server.withToken(body.accessToken).get('/me').expect(200);
  });

  test('a refresh whose reply was lost can be repeated, until the new token is used', async () => {
    const { refreshToken } = await server.user();
    const lost = (await refresh(refreshToken).expect(200)).body.refreshToken;
    expect(lost).not.toBe(refreshToken);
    expect((await refresh(refreshToken).expect(200)).body.refreshToken).toBe(lost);
    const newest = (await refresh(lost).expect(200)).body.refreshToken;
    await refresh(refreshToken).expect(401);
    const stored = JSON.stringify(await server.db.collection('sessions').find().toArray());
    for (const token of [refreshToken, lost, newest]) expect(stored).not.toContain(token);
  });

  test('signing out ends that device at once on every server, and leaves the others', async () => {
    const second = await startServer({ sameDataAs: server });
    const user = await server.user();
    const other = (await signIn(user.email, user.password)).body;
    await user.on(second).get('/me').expect(200);
    await server.anonymous.post('/auth/logout', { refreshToken: user.refreshToken }).expect(204);
    await user.on(second).get('/me').expect(401);
    await refresh(user.refreshToken).expect(401);
    await second.withToken(other.accessToken).get('/me').expect(200);
    await second.stop();
  });
});
