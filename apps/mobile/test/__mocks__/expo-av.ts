export const replayAsync = jest.fn(async () => ({}));

export const Audio = {
  setAudioModeAsync: jest.fn(async () => undefined),
  Sound: { createAsync: jest.fn(async () => ({ sound: { replayAsync } })) },
};
