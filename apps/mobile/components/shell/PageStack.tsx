import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { colours } from '@/theme';

const options = { headerShown: false, contentStyle: { backgroundColor: colours.surface } };

export function PageStack({ children }: { children?: ReactNode }): ReactElement {
  return <Stack screenOptions={options}>{children}</Stack>;
}
