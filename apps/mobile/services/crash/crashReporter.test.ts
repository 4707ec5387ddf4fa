/** The reporter, in a build that has or lacks Crashlytics's native half. */
function load(linked) {
  jest.resetModules();
  const firebase = {
    getCrashlytics: jest.fn(() => 'instance'),
    recordError: jest.fn(),
    setUserId: jest.fn(async () => null),
  };
  const imported = jest.fn(() => firebase);
  jest.doMock('@react-native-firebase/crashlytics', imported);
  jest
    .spyOn(require('react-native').TurboModuleRegistry, 'get')
    .mockImplementation((name) => (linked && name === 'NativeRNFBTurboCrashlytics' ? {} : null));
  return { firebase, imported, reporter: require('.').crashReporter };
}

test('without the native module, Firebase is never imported and reporting is harmless', () => {
  const { reporter, imported } = load(false);
  reporter.recordError(new Error('boom'));
  reporter.setUser('7');
  expect(imported).not.toHaveBeenCalled();
});

test('with it, errors and the account id reach Crashlytics, and signing out clears the id', () => {
  const { reporter, firebase } = load(true);
  const error = new Error('boom');
  reporter.recordError(error);
  reporter.setUser('7');
  reporter.setUser(null);
  expect(firebase.recordError.mock.calls).toEqual([['instance', error]]);
  expect(firebase.setUserId.mock.calls).toEqual([
    ['instance', '7'],
    ['instance', ''],
  ]);
});
