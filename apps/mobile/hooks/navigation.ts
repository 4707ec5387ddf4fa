import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { router } from 'expo-router';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A page opened from a link has nothing behind it, so Back leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/start');
}

/** The room to leave for the home bar, which a tab bar has already left. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}
