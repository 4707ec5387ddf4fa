import { ROLES } from '@frp/core';
import { RequestMethod } from '@nestjs/common';
import { ModulesContainer } from '@nestjs/core';
import { startServer } from '../../../testing/server';
import { ACCESS } from '../src/common/access';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

function routes() {
  const controllers = [...server.app.get(ModulesContainer).values()].flatMap((m) => [
    ...m.controllers.values(),
  ]);
  return controllers.flatMap(({ metatype }) =>
    Object.getOwnPropertyNames(metatype.prototype)
      .map((name) => metatype.prototype[name])
      .filter((handler) => typeof handler === 'function' && Reflect.hasMetadata('method', handler))
      .map((handler) => ({
        method: RequestMethod[Reflect.getMetadata('method', handler)].toLowerCase(),
        path: `/${Reflect.getMetadata('path', metatype)}/${Reflect.getMetadata('path', handler)}`
          .replace(/\/+/g, '/')
          .replace(/:\w+/g, 'a'.repeat(24)),
        rule: Reflect.getMetadata(ACCESS, handler) ?? Reflect.getMetadata(ACCESS, metatype),
      })),
  );
}

test('every route declares its access and holds to it, for every role and for none', async () => {
  expect(routes().length).toBeGreaterThan(40);
  for (const { method, path, rule } of routes()) {
    expect([path, rule]).toEqual([path, expect.anything()]);
    if (path.startsWith('/admin')) expect([path, rule]).toEqual([path, ['admin']]);
    for (const role of [undefined, ...ROLES]) {
      const caller = role ? await server.user(role) : server.anonymous;
      const { status, body } = await caller[method](path);
      const shut = rule !== 'public' && !rule.includes(role);
      const refused = body.code === (role ? 'forbidden' : 'unauthenticated');
      expect({ method, path, role, refused, faulted: status >= 500 }).toEqual({
        method,
        path,
        role,
        refused: shut,
        faulted: false,
      });
    }
  }
}, 180_000);

test('query operators and odd keys in a field are refused by name', async () => {
  for (const login of [{ $ne: null }, { constructor: { prototype: 1 } }, [[[]]]]) {
    const { body } = await server.anonymous
      .post('/auth/login', { login, password: 'x' })
      .expect(422);
    expect(Object.keys(body.fields)).toEqual(['login']);
  }
});
