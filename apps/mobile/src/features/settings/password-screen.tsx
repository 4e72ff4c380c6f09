import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema, type PasswordChange } from '@midfoot/shared';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { api } from '@/api';
import { Button, Column, goBack, Screen, Text, toast } from '@/components';
import { PasswordField } from '@/features/account/password-field';
import { RequestProblem } from '@/features/shell/request-problem';

export function PasswordScreen() {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const change = useMutation({
    mutationFn: (body: PasswordChange) => api('POST', '/account/password', { body }),
    onSuccess: () => toast('Password changed', { icon: 'checkmark-circle', tone: 'good' }),
  });
  const submit = handleSubmit(
    (typed) => change.isPending || change.mutate(typed, { onSuccess: goBack }),
  );

  return (
    <Screen title="Change password" width="form">
      <Text tone="soft">Your other devices will be signed out. This one stays signed in.</Text>
      <Column gap="lg">
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label="New password"
          hint="At least 8 characters."
          autoComplete="new-password"
          onSubmitEditing={() => submit()}
        />
        <RequestProblem error={change.error} />
        <Button label="Save password" busy={change.isPending} onPress={submit} />
      </Column>
    </Screen>
  );
}
