import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import { Failure } from '../common/failure';

const COST = 10;
/** About five seconds of work. Beyond that a quick refusal serves better than a timeout. */
const MOST_WAITING = 200;

// bcrypt shares Node's four worker threads with the road engine, so it gets only two.
const threads = pLimit(2);

async function inTurn<T>(work: () => Promise<T>): Promise<T> {
  if (threads.pendingCount >= MOST_WAITING) throw new Failure('too_fast');
  return threads(work);
}

export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => bcrypt.hash(password, COST));

/** Takes as long with no hash as with one, so timing does not tell which accounts exist. */
export async function passwordMatches(password: string, hash?: string): Promise<boolean> {
  if (hash !== undefined) return inTurn(() => bcrypt.compare(password, hash));
  await hashPassword(password);
  return false;
}
