import { addUser } from '@/test/accountRoutes';
import { createAppStore } from '.';
import { stepQueued } from './outbox';
import { signedIn, signedOut, userChanged } from './session';

const step = stepQueued({ id: 'a', orderId: 'b', step: 'arrived' });

test('nothing written before or after a sign-out outlives it', () => {
  const store = createAppStore();
  const blank = store.getState();
  const user = addUser();
  store.dispatch(signedIn(user));
  store.dispatch(step);
  expect(store.getState().outbox.entries).toHaveLength(1);

  store.dispatch(signedOut());
  store.dispatch(step);
  store.dispatch(userChanged(user));
  expect(store.getState()).toEqual(blank);
});

test("a late answer about the last user does not replace the next one's account", () => {
  const store = createAppStore();
  const [last, next] = [addUser(), addUser()];
  store.dispatch(signedIn(next));
  store.dispatch(userChanged(last));
  expect(store.getState().session.user).toEqual(next);
});
