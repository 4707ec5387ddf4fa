import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { failureMessage, isFailure } from '@/services/api';
import { COMMON } from '@/strings/common';
import { colours, space } from '@/theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export function LoadingState({ label = COMMON.loading }: { label?: string }): ReactElement {
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colours.primary} />
      <Text variant="secondary" centred>
        {label}
      </Text>
    </View>
  );
}

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} size={80} />
      <Text variant="bar" centred>
        {title}
      </Text>
      {!!message && (
        <Text variant="secondary" centred>
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="tonal" style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={isFailure(error, 'offline', 'timeout') ? 'cloud-off' : 'error-outline'}
      title={COMMON.loadFailed}
      message={failureMessage(error)}
      action={{ label: COMMON.retry, onPress: () => void onRetry() }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  action: { minWidth: 160, marginTop: space.xs },
});
