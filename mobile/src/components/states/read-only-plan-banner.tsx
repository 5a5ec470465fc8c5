import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPrincipal, useIsReadOnlyPlan } from '@/hooks/use-account';

import { Banner } from '../banner';

/** For every screen of a Professional feature. It renders nothing unless the school is on Standard. */
export function ReadOnlyPlanBanner(): ReactNode {
  const { t } = useTranslation();
  const isReadOnlyPlan = useIsReadOnlyPlan();
  const isPrincipal = useIsPrincipal();
  if (!isReadOnlyPlan) return null;
  const action = isPrincipal
    ? { label: t('settings.seePlans'), onPress: () => router.push('/settings/plan') }
    : undefined;
  return <Banner tone="accent" icon={Lock} message={t('errors.codes.PLAN_UPGRADE_REQUIRED')} action={action} />;
}
