import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { UserCard } from '@/components/account/UserCard';
import { Button, ConfirmDialog, ListRow, Screen } from '@/components/ui';
import { useRequestDeletion, useSignOut } from '@/hooks/account';
import { useUser } from '@/hooks/session';
import { failureMessage } from '@/services/api';
import { useAppSelector } from '@/store';
import { isStep } from '@/store/outbox';
import { ACCOUNT, ADDRESSES } from '@/strings/account';
import { TABS } from '@/strings/common';

export function AccountScreen(): ReactElement {
  const user = useUser();
  const signOut = useSignOut();
  const deletion = useRequestDeletion();
  const unsentSteps = useAppSelector((state) => state.outbox.entries.some(isStep));
  const [asking, setAsking] = useState<'signOut' | 'deletion'>();
  const dismiss = (): void => {
    setAsking(undefined);
    deletion.reset();
  };
  return (
    <Screen large title={TABS.account}>
      <UserCard user={user} />
      <View>
        <ListRow
          chevron
          icon="person"
          title={ACCOUNT.profile}
          onPress={() => router.navigate('/profile')}
        />
        <ListRow
          chevron
          icon="place"
          title={ADDRESSES.title}
          onPress={() => router.navigate('/addresses')}
        />
        <ListRow
          chevron
          last
          icon="delete"
          title={ACCOUNT.deletion}
          onPress={() => setAsking('deletion')}
        />
      </View>
      <Button
        variant="danger"
        icon="logout"
        label={ACCOUNT.signOut}
        onPress={() => setAsking('signOut')}
      />
      <ConfirmDialog
        visible={asking === 'signOut'}
        title={ACCOUNT.signOutTitle}
        message={ACCOUNT.signOutMessage}
        error={unsentSteps ? ACCOUNT.unsentSteps : undefined}
        confirmLabel={ACCOUNT.signOut}
        onConfirm={signOut}
        onCancel={dismiss}
      />
      <ConfirmDialog
        destructive
        visible={asking === 'deletion'}
        title={ACCOUNT.deletionTitle}
        message={ACCOUNT.deletionMessage}
        confirmLabel={ACCOUNT.deletionConfirm}
        cancelLabel={ACCOUNT.deletionKeep}
        busy={deletion.isPending}
        error={deletion.isError ? failureMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={dismiss}
      />
    </Screen>
  );
}
