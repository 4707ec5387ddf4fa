import type { Address } from '@frp/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  ErrorState,
  IconButton,
  ListRow,
  LoadingState,
  Screen,
} from '@/components/ui';
import { useAddresses, useRemoveAddress } from '@/hooks/addresses';
import { failureMessage } from '@/services/api';
import { ADDRESSES } from '@/strings/account';

function RemoveDialog({ address, onDone }: { address: Address; onDone: () => void }): ReactElement {
  const removal = useRemoveAddress();
  return (
    <ConfirmDialog
      visible
      destructive
      title={ADDRESSES.removeTitle(address.label)}
      message={address.text}
      confirmLabel={ADDRESSES.remove}
      busy={removal.isPending}
      error={removal.isError ? failureMessage(removal.error) : undefined}
      onConfirm={() => removal.mutate(address.id, { onSuccess: onDone })}
      onCancel={onDone}
    />
  );
}

function AddressList({ onRemove }: { onRemove: (address: Address) => void }): ReactElement {
  const { data, error, refetch } = useAddresses();
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  if (data.length === 0) {
    return (
      <EmptyState icon="place" title={ADDRESSES.emptyTitle} message={ADDRESSES.emptyMessage} />
    );
  }
  return (
    <View>
      {data.map((address) => (
        <ListRow
          key={address.id}
          icon="place"
          title={address.label}
          subtitle={address.text}
          onPress={() => router.navigate(`/address?id=${address.id}`)}
          trailing={
            <IconButton
              icon="delete"
              colour="secondary"
              label={ADDRESSES.removeOne(address.label)}
              onPress={() => onRemove(address)}
            />
          }
        />
      ))}
    </View>
  );
}

export function AddressesScreen(): ReactElement {
  const [removing, setRemoving] = useState<Address>();
  return (
    <Screen
      title={ADDRESSES.title}
      footer={
        <Button icon="add" label={ADDRESSES.add} onPress={() => router.navigate('/address')} />
      }
    >
      <AddressList onRemove={setRemoving} />
      {removing && <RemoveDialog address={removing} onDone={() => setRemoving(undefined)} />}
    </Screen>
  );
}
