import { formatMobile, type User } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Text } from '@/components/ui';
import { ACCOUNT } from '@/strings/account';
import { VEHICLE_LABELS } from '@/strings/orders';
import { colours, space } from '@/theme';

export function UserCard({ user }: { user: User }): ReactElement {
  return (
    <Card style={styles.card}>
      <Text heading={2} variant="heading" colour="primary">
        {user.name}
      </Text>
      <View>
        <Text>{formatMobile(user.mobile)}</Text>
        <Text variant="secondary">{user.email}</Text>
        {user.vehicleType && (
          <Text variant="secondary">
            {VEHICLE_LABELS[user.vehicleType]} · {user.plate}
          </Text>
        )}
      </View>
      {user.role !== 'customer' && (
        <Badge
          label={ACCOUNT.statuses[user.status]}
          tone={user.status === 'active' ? 'success' : 'waiting'}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gutter, backgroundColor: colours.page },
});
