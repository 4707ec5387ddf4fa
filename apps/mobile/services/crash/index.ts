import type * as Firebase from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { silentReporter, type CrashReporter } from './CrashReporter';

function crashlyticsReporter(): CrashReporter {
  // Importing it throws in Expo Go and in builds made without Firebase's files.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const firebase = require('@react-native-firebase/crashlytics') as typeof Firebase;
  const crashlytics = firebase.getCrashlytics();
  return {
    recordError: (error) => firebase.recordError(crashlytics, error),
    setUser: (userId) => void firebase.setUserId(crashlytics, userId ?? ''),
  };
}

export const crashReporter: CrashReporter = TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')
  ? crashlyticsReporter()
  : silentReporter;
