import { Audio } from 'expo-av';

let loaded: Audio.Sound | undefined;

async function load(): Promise<Audio.Sound> {
  // A kitchen's phone is often on silent, and an order missed is an order cancelled.
  await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- how Metro bundles an asset
  const source = require('@/assets/sounds/new-order.wav') as number;
  return (await Audio.Sound.createAsync(source)).sound;
}

/** Rejects in a browser until the page has been touched. */
export async function playChime(): Promise<void> {
  loaded ??= await load();
  await loaded.replayAsync();
}
