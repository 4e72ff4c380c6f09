import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema, type Credentials } from '@midfoot/shared';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useSession } from '@/api';
import { Button, Column, FormField, Inline, Text } from '@/components';
import { RequestProblem } from '@/features/shell/request-problem';
import { enterAccount } from './account-actions';
import { PasswordField } from './password-field';

const WAYS = {
  signin: {
    submit: 'Sign in',
    password: { autoComplete: 'current-password' },
    other: { question: 'New to Midfoot?', label: 'Sign up', href: '/sign-up' },
  },
  signup: {
    submit: 'Create account',
    password: { autoComplete: 'new-password', hint: 'At least 8 characters.' },
    other: { question: 'Already have an account?', label: 'Sign in', href: '/sign-in' },
  },
} as const;

export function CredentialsForm({ way }: { way: keyof typeof WAYS }) {
  const { submit, password, other } = WAYS[way];
  const email = useSession((state) => state.typedEmail ?? '');
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email, password: '' },
  });
  const entry = useMutation({ mutationFn: (typed: Credentials) => enterAccount(way, typed) });
  const enter = handleSubmit((typed) => entry.isPending || entry.mutate(typed));

  function switchWay() {
    useSession.setState({ typedEmail: getValues('email') }, true);
    router.replace(other.href);
  }

  return (
    <Column gap="lg">
      <FormField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={() => enter()}
        {...password}
      />
      <RequestProblem error={entry.error} />
      <Button label={submit} busy={entry.isPending} onPress={enter} />
      <Inline gap="none" justify="center" wrap>
        <Text tone="soft">{other.question} </Text>
        <Button kind="plain" label={other.label} onPress={switchWay} />
      </Inline>
    </Column>
  );
}
