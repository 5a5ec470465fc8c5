import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/card';
import { ProfileHeading } from '@/components/profile-heading';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { SelectRow } from '@/components/select-row';
import { QueryContent } from '@/components/states/query-content';
import { useAccount, useUpdateAccount } from '@/hooks/use-account';
import { LANGUAGE_OPTIONS } from '@/i18n/i18n';
import { formatPhoneNumber, joinDetails } from '@/lib/text';
import { showErrorToast } from '@/store/toast';

import { AccountDetailsSheet } from './account-details-sheet';
import { SignOutButton } from './sign-out-button';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  const updateAccount = useUpdateAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen header={<Header title={t('account.title')} />}>
      <QueryContent query={accountQuery} skeleton="profile">
        {(account) => (
          <ScrollBody onRefresh={accountQuery.refetch}>
            <ProfileHeading
              name={account.name}
              details={joinDetails(t(`common.roles.${account.role}`), account.schoolName)}
            />
            <RowCard>
              <Row
                icon={UserRound}
                title={t('common.fullName')}
                subtitle={account.name}
                onPress={() => setIsEditing(true)}
              />
              <Row
                icon={Phone}
                tone="success"
                title={t('common.phone')}
                subtitle={account.phone ? formatPhoneNumber(account.phone) : t('account.addPhone')}
                onPress={() => setIsEditing(true)}
              />
              <SelectRow
                icon={Languages}
                tone="accent"
                title={t('common.language')}
                options={LANGUAGE_OPTIONS}
                value={account.language}
                isLoading={updateAccount.isPending}
                onChange={(language) => updateAccount.mutate({ language }, { onError: showErrorToast })}
              />
            </RowCard>
            <RowCard>
              <Row icon={Mail} tone="neutral" title={t('common.email')} subtitle={account.email} />
              <Row
                icon={Lock}
                tone="warning"
                title={t('account.changePassword')}
                onPress={() => router.push('/account/password')}
              />
              <Row
                icon={ShieldCheck}
                title={t('privacy.personalTitle')}
                subtitle={t('privacy.personalHint')}
                onPress={() => router.push('/account/privacy')}
              />
            </RowCard>
            <SignOutButton />
            {isEditing && <AccountDetailsSheet account={account} onClose={() => setIsEditing(false)} />}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
