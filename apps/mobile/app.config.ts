import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => ({
  name: 'Food Ride Parcel',
  slug: 'food-ride-parcel',
  scheme: 'foodrideparcel',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single', lang: 'en' },
  plugins: ['expo-router'],
});
