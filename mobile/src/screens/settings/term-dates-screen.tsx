import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TermDates } from '@/api/types';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormScreen } from '@/components/form/form-screen';
import { Columns } from '@/components/layout';
import { QueryScreen } from '@/components/states/query-content';
import { Text } from '@/components/text';
import { useSetTermDates, useTermDates } from '@/hooks/use-school';
import { getSchoolYear } from '@/lib/clock';
import { navigateBack } from '@/lib/navigation';

function TermDatesForm({ year, termDates }: { year: number; termDates: TermDates }): ReactNode {
  const { t } = useTranslation();
  const setTermDates = useSetTermDates(year);
  const form = useForm({ values: termDates, resetOptions: { keepDirtyValues: true } });
  const dateProps = { form, mode: 'date', minimumDate: `${year}-01-01`, maximumDate: `${year}-12-31` } as const;
  return (
    <FormScreen
      form={form}
      title={t('settings.termDates')}
      subtitle={String(year)}
      onSubmit={(values) => setTermDates.mutateAsync(values).then(navigateBack)}
    >
      {termDates.terms.map((_term, index) => (
        <Card key={index}>
          <Text role="heading" variant="rowTitle">
            {t('common.term', { term: index + 1 })}
          </Text>
          <Columns>
            <DateTimeField {...dateProps} name={`terms.${index}.startDate`} label={t('common.firstDay')} />
            <DateTimeField {...dateProps} name={`terms.${index}.endDate`} label={t('common.lastDay')} />
          </Columns>
        </Card>
      ))}
      {year === getSchoolYear() && (
        <Button
          variant="link"
          label={t('settings.termDatesOfYear', { year: year + 1 })}
          onPress={() => router.push(`/settings/terms/${year + 1}`)}
        />
      )}
    </FormScreen>
  );
}

export function TermDatesScreen(): ReactNode {
  const { t } = useTranslation();
  const year = Number(useLocalSearchParams<{ year: string }>().year);
  return (
    <QueryScreen query={useTermDates(year)} title={t('settings.termDates')} skeleton="form">
      {(termDates) => <TermDatesForm year={year} termDates={termDates} />}
    </QueryScreen>
  );
}
