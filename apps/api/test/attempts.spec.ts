import { startServer } from '../../../testing/server';

let server;
beforeAll(async () => (server = await startServer({ env: { RATE_LIMITS: 'on' } })));
afterAll(() => server.stop());

const signIn = (login, password) => server.anonymous.post('/auth/login', { login, password });

test('ten wrong passwords lock that account for 15 minutes, and not its neighbour', async () => {
  const [user, neighbour] = [await server.user(), await server.user()];
  for (let n = 0; n < 10; n++) await signIn(user.email, 'wrong-one-1').expect(401);
  await signIn(user.mobile, user.password).expect(429);
  await signIn(neighbour.email, neighbour.password).expect(200);
  server.clock.advance(901);
  await signIn(user.email, user.password).expect(200);
});

test('a reset code dies after five wrong tries, works once, and ends other sign-ins', async () => {
  const [user, admin] = [await server.user(), await server.user('admin')];
  await server.anonymous.post('/auth/reset', { login: user.email }).expect(200);
  const issue = async () => (await admin.post(`/admin/resets/${user.id}/code`)).body.code;
  const confirm = (code) =>
    server.anonymous.post('/auth/reset/confirm', {
      login: user.email,
      code,
      password: 'bagong2027',
    });
  const spent = await issue();
  for (let n = 0; n < 5; n++) await confirm(spent === '000000' ? '000001' : '000000').expect(422);
  await confirm(spent).expect(422);
  const code = await issue();
  await confirm(code).expect(200);
  await confirm(code).expect(422);
  await user.get('/me').expect(401);
});
