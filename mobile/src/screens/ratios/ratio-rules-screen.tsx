import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RatioRules } from '@/api/types';
import { Card } from '@/components/card';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { QueryScreen } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { Text } from '@/components/text';
import { useSchool, useUpdateSchool } from '@/hooks/use-school';
import { navigateBack } from '@/lib/navigation';

import { AGE_BAND_APPEARANCES, AGE_BANDS } from '../classes/age-bands';

const LIMIT_PATTERN = /^[1-9]\d?$/;

function RatioRulesForm({ rules }: { rules: RatioRules }): ReactNode {
  const { t } = useTranslation();
  const updateSchool = useUpdateSchool();
  const form = useForm({
    defaultValues: Object.fromEntries(AGE_BANDS.map((ageBand) => [ageBand, String(rules[ageBand])])),
  });

  async function saveRules(values: Record<string, string>): Promise<void> {
    const ratioRules = Object.fromEntries(AGE_BANDS.map((ageBand) => [ageBand, Number(values[ageBand])]));
    await updateSchool.mutateAsync({ ratioRules });
    navigateBack();
  }

  return (
    <FormScreen form={form} title={t('ratios.rules')} onSubmit={saveRules}>
      <ReadOnlyPlanBanner />
      <Card>
        <Text color="textSecondary">{t('ratios.rulesHint')}</Text>
        {AGE_BANDS.map((ageBand, index) => (
          <TextField
            key={ageBand}
            form={form}
            name={ageBand}
            nextName={AGE_BANDS[index + 1]}
            label={t(`classes.ageBands.${ageBand}`)}
            icon={AGE_BAND_APPEARANCES[ageBand].icon}
            inputMode="numeric"
            maxLength={2}
            validate={(limit) => (LIMIT_PATTERN.test(limit) ? undefined : 'invalid')}
          />
        ))}
      </Card>
    </FormScreen>
  );
}

export function RatioRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSchool();
  return (
    <QueryScreen title={t('ratios.rules')} query={query} skeleton="form">
      {(school) => <RatioRulesForm rules={school.ratioRules} />}
    </QueryScreen>
  );
}
