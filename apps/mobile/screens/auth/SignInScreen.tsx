import { SignInPayload } from '@frp/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOGIN_INPUT } from '@/components/account/inputs';
import { Wordmark } from '@/components/account/Wordmark';
import { Button, FormField, Notice, Screen, SubmitButton } from '@/components/ui';
import { useSignIn } from '@/hooks/account';
import { useFarewell } from '@/hooks/farewell';
import { payloadResolver, useSubmitForm } from '@/hooks/form';
import { AUTH } from '@/strings/auth';
import { space } from '@/theme';

export function SignInScreen(): ReactElement {
  const farewell = useFarewell();
  const form = useSubmitForm(
    payloadResolver(SignInPayload),
    { login: '', password: '' },
    useSignIn('/auth/login'),
  );
  return (
    <Screen>
      <Wordmark />
      <Notice tone="info" message={farewell} />
      <FormField
        {...LOGIN_INPUT}
        control={form.control}
        name="login"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <FormField
          password
          control={form.control}
          name="password"
          label={AUTH.password}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <Button
          compact
          variant="plain"
          label={AUTH.forgot}
          onPress={() => router.navigate('/reset-password')}
          style={styles.forgot}
        />
      </View>
      <View style={styles.actions}>
        <SubmitButton pill form={form} label={AUTH.signIn} />
        <Button
          pill
          variant="tonal"
          label={AUTH.toSignUp}
          onPress={() => router.navigate('/sign-up')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', paddingHorizontal: 0, marginBottom: -space.sm },
  actions: { flexGrow: 0.3, gap: space.md },
});
