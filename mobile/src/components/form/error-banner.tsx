import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/request-error';
import { useIsPrincipal } from '@/hooks/use-account';
import { describeError } from '@/i18n/describe-error';

import { Banner } from '../banner';

/** Shows why an action failed, and nothing without an `error`. A principal at a plan limit is offered the plans. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const isPrincipal = useIsPrincipal();
  if (!error) return null;
  const canUpgrade = isPrincipal && hasErrorCode(error, 'PLAN_LIMIT') && error.details?.canUpgrade;
  const action = canUpgrade
    ? { label: t('settings.seePlans'), onPress: () => router.push('/settings/plan') }
    : undefined;
  return <Banner tone="error" icon={TriangleAlert} message={describeError(error)} action={action} />;
}
