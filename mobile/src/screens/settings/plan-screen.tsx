import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { School } from '@/api/types';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SpaceBetween } from '@/components/layout';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QueryContent } from '@/components/states/query-content';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useSchool, useUpdateSchool } from '@/hooks/use-school';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';
import { colors, spacing } from '@/theme';

function PlanCard({ plan, school }: { plan: 'standard' | 'professional'; school: School }): ReactNode {
  const { t } = useTranslation();
  const updateSchool = useUpdateSchool();
  const isCurrent = school.plan === plan;
  const planName = t(`settings.plans.${plan}`);
  const features = [
    t('settings.planLimits', { ...school.planLimits[plan] }),
    ...t(`settings.planFeatures.${plan}`, { returnObjects: true }),
  ];

  function confirmPlan(): void {
    requestConfirmation({
      title: t('settings.changePlanTitle', { planName }),
      message: t(`settings.changePlanMessages.${plan}`),
      confirmLabel: t('settings.changePlan'),
      onConfirm: () => updateSchool.mutate({ plan }, { onError: showErrorToast }),
    });
  }

  return (
    <Card style={isCurrent && styles.currentPlan}>
      <SpaceBetween>
        <Text role="heading" variant="header">
          {planName}
        </Text>
        {isCurrent && <Tag tone="primary" icon={Check} label={t('settings.currentPlan')} />}
      </SpaceBetween>
      {features.map((feature) => (
        <View key={feature} style={styles.feature}>
          <View>
            <Check size={19} color={colors.success} />
          </View>
          <Text>{feature}</Text>
        </View>
      ))}
      {!isCurrent && (
        <Button
          variant={plan === 'professional' ? 'primary' : 'tonal'}
          label={t('settings.choosePlan', { planName })}
          isLoading={updateSchool.isPending}
          onPress={confirmPlan}
        />
      )}
    </Card>
  );
}

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const schoolQuery = useSchool();
  return (
    <Screen header={<Header title={t('settings.plan')} />}>
      <QueryContent query={schoolQuery} skeleton="form">
        {(school) => (
          <ScrollBody onRefresh={schoolQuery.refetch}>
            {school.plan === 'trial' && (
              <Banner
                tone="accent"
                icon={Sparkles}
                title={t('settings.trialDaysLeft', { count: school.trialDaysLeft })}
                message={t('settings.trialEndHint')}
              />
            )}
            <PlanCard plan="professional" school={school} />
            <PlanCard plan="standard" school={school} />
            <Text variant="caption" color="textSecondary" isCentered>
              {t('settings.paymentHint')}
            </Text>
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  currentPlan: { borderColor: colors.primary },
  feature: { flexDirection: 'row', gap: spacing.small },
});
