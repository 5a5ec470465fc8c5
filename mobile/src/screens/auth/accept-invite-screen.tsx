import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/request-error';
import type { InvitePreview } from '@/api/types';
import { Card } from '@/components/card';
import { FormScreen } from '@/components/form/form-screen';
import { NewPasswordField } from '@/components/form/password-field';
import { IllustratedCard } from '@/components/illustrated-card';
import { QueryScreen } from '@/components/states/query-content';
import { Text } from '@/components/text';
import { useAcceptInvite, useInvitePreview } from '@/hooks/use-auth';
import { setInterfaceLanguage } from '@/hooks/use-language';
import { getFirstName } from '@/lib/names';
import { resetNavigation } from '@/lib/navigation';
import { useIsSignedIn } from '@/store/session';

import { PrivacyNoticeLink } from '../privacy/privacy-notice-link';
import { InvalidLinkScreen } from './invalid-link-screen';

function AcceptInviteForm({ inviteToken, invite }: { inviteToken: string; invite: InvitePreview }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const acceptInvite = useAcceptInvite();
  const form = useForm({ defaultValues: { password: '' } });

  useEffect(() => {
    if (!isSignedIn) setInterfaceLanguage(invite.language);
  }, [isSignedIn, invite.language]);

  if (hasErrorCode(acceptInvite.error, 'LINK_INVALID')) return <InvalidLinkScreen linkType="invite" />;
  return (
    <FormScreen
      form={form}
      title={t('auth.inviteTitle')}
      submitLabel={t('auth.joinSchool')}
      onSubmit={({ password }) => acceptInvite.mutateAsync({ inviteToken, password }).then(resetNavigation)}
    >
      <IllustratedCard label={invite.schoolName} title={t('auth.inviteWelcome', { name: getFirstName(invite.name) })}>
        <Text variant="caption" color="onSolidSecondary">
          {t(`auth.invitedAs.${invite.role}`)}
        </Text>
      </IllustratedCard>
      <Card>
        <Text color="textSecondary">{t('auth.inviteInstructions', { email: invite.email })}</Text>
        <NewPasswordField form={form} name="password" label={t('auth.password')} />
      </Card>
      <PrivacyNoticeLink />
    </FormScreen>
  );
}

export function AcceptInviteScreen(): ReactNode {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token: string }>();
  const preview = useInvitePreview(token);

  if (hasErrorCode(preview.error, 'LINK_INVALID', 'VALIDATION_FAILED')) return <InvalidLinkScreen linkType="invite" />;
  return (
    <QueryScreen query={preview} title={t('auth.inviteTitle')} skeleton="form">
      {(invite) => <AcceptInviteForm inviteToken={token} invite={invite} />}
    </QueryScreen>
  );
}
