import { build, TARGET_NAMES } from '../builds';
import { task } from '../commands';

task(async (asked) => {
  const names = TARGET_NAMES.filter((name) => asked.length === 0 || asked.includes(name));
  if (names.length < asked.length) throw new Error(`Choose from: ${TARGET_NAMES.join(', ')}.`);
  await build(names);
});
