import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { DassieIllustration } from '@/components/dassie-illustration';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { Text } from '@/components/text';
import { useEnvironment } from '@/device/environment';
import { setInterfaceLanguage, useInterfaceLanguage } from '@/hooks/use-language';
import { LANGUAGE_OPTIONS } from '@/i18n/i18n';
import { spacing } from '@/theme';

import { PrivacyNoticeLink } from '../privacy/privacy-notice-link';
import { SignInForm } from './sign-in-form';

/** Below this height, the full illustration pushes the registration button off the screen. */
const FULL_ILLUSTRATION_MIN_HEIGHT = 800;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { signInFooter } = useEnvironment();
  const language = useInterfaceLanguage();
  const isShortWindow = useWindowDimensions().height < FULL_ILLUSTRATION_MIN_HEIGHT;
  return (
    <Screen
      header={
        <View style={styles.languages}>
          <Chips options={LANGUAGE_OPTIONS} value={language} onChange={setInterfaceLanguage} />
        </View>
      }
    >
      <ScrollBody>
        <View style={styles.brand}>
          <DassieIllustration size={isShortWindow ? 128 : 170} />
          <Text role="heading" variant="figure" color="primary">
            Dassie
          </Text>
          <Text color="textSecondary" isCentered>
            {t('auth.tagline')}
          </Text>
        </View>
        <SignInForm />
        <Button variant="secondary" label={t('auth.registerSchool')} onPress={() => router.push('/register-school')} />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('auth.trialOffer')}
        </Text>
        <PrivacyNoticeLink />
        {signInFooter}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  languages: { alignSelf: 'flex-end' },
  brand: { alignItems: 'center', paddingBottom: spacing.gap },
});
