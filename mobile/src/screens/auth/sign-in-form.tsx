import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/request-error';
import type { Credentials } from '@/api/types';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmailField } from '@/components/form/contact-fields';
import { ErrorBanner } from '@/components/form/error-banner';
import { PasswordField } from '@/components/form/password-field';
import { useFormSubmission } from '@/components/form/use-form-submission';
import { OptionSheet } from '@/components/option-sheet';
import { useSignIn } from '@/hooks/use-auth';
import { showErrorToast } from '@/store/toast';
import { spacing } from '@/theme';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useForm<Credentials>({ defaultValues: { email: '', password: '' } });
  const [schools, setSchools] = useState<{ id: string; name: string }[]>();

  const { submitForm, error } = useFormSubmission(form, (credentials) =>
    signIn.mutateAsync(credentials).catch((signInError: unknown) => {
      if (!hasErrorCode(signInError, 'SCHOOL_CHOICE_REQUIRED')) throw signInError;
      setSchools(signInError.details?.schools);
    }),
  );

  return (
    <Card>
      <EmailField form={form} name="email" nextName="password" textContentType="username" />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <View style={styles.forgotPassword}>
        <Button
          variant="link"
          label={t('auth.forgotPassword')}
          onPress={() => router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } })}
        />
      </View>
      <ErrorBanner error={error} />
      <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={submitForm} />
      {schools && (
        <OptionSheet
          title={t('auth.chooseSchool')}
          options={schools.map(({ id, name }) => ({ value: id, label: name }))}
          value={null}
          onChange={(schoolId) => signIn.mutate({ ...form.getValues(), schoolId }, { onError: showErrorToast })}
          onClose={() => setSchools(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.small } });
