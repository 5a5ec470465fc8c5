import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Languages from 'lucide-react-native/icons/languages';
import Milk from 'lucide-react-native/icons/milk';
import SchoolIcon from 'lucide-react-native/icons/school';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LanguagePolicy, School, SchoolChanges } from '@/api/types';
import { RowCard } from '@/components/card';
import { NameField } from '@/components/form/contact-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { SectionHeading } from '@/components/section-heading';
import { SelectRow } from '@/components/select-row';
import { QueryContent } from '@/components/states/query-content';
import { SwitchRow } from '@/components/switch-row';
import { useSchool, useUpdateSchool } from '@/hooks/use-school';
import { showErrorToast } from '@/store/toast';

import { LogoCard } from './logo-card';
import { PlanUsageCard } from './plan-usage-card';

const LANGUAGE_POLICIES: LanguagePolicy[] = ['per_child', 'en', 'af'];

function SchoolNameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const updateSchool = useUpdateSchool();
  const form = useForm({ defaultValues: { name } });
  return (
    <FormSheet form={form} title={t('settings.rename')} onSubmit={updateSchool.mutateAsync} onClose={onClose}>
      <NameField form={form} name="name" label={t('settings.schoolName')} hint={t('settings.renameHint')} />
    </FormSheet>
  );
}

function SchoolSettings({ school }: { school: School }): ReactNode {
  const { t } = useTranslation();
  const updateSchool = useUpdateSchool();
  const [isRenaming, setIsRenaming] = useState(false);
  const { languagePolicy, babyAddon } = { ...school, ...(updateSchool.isPending && updateSchool.variables) };
  const { year, term } = school.currentTerm;
  const saveChanges = (changes: SchoolChanges): void => updateSchool.mutate(changes, { onError: showErrorToast });
  const policyOptions = LANGUAGE_POLICIES.map((value) => ({
    value,
    label: t(`settings.languagePolicies.${value}`),
    description: t(value === 'per_child' ? 'settings.perChildHint' : 'settings.enforcedHint'),
  }));
  return (
    <>
      <LogoCard school={school} />
      <RowCard>
        <Row
          icon={SchoolIcon}
          title={t('settings.schoolName')}
          subtitle={school.name}
          onPress={() => setIsRenaming(true)}
        />
        <SelectRow
          icon={Languages}
          tone="accent"
          title={t('settings.languagePolicy')}
          options={policyOptions}
          value={languagePolicy}
          onChange={(value) => saveChanges({ languagePolicy: value })}
        />
        <Row
          icon={CalendarRange}
          tone="success"
          title={t('settings.termDates')}
          subtitle={t('settings.currentTerm', { term, year })}
          onPress={() => router.push(`/settings/terms/${year}`)}
        />
        <Row
          icon={CalendarDays}
          tone="warning"
          title={t('calendar.title')}
          subtitle={t('calendar.summary')}
          onPress={() => router.push('/settings/calendar')}
        />
      </RowCard>
      <SectionHeading
        title={t('settings.plan')}
        action={{ label: t('settings.seePlans'), onPress: () => router.push('/settings/plan') }}
      />
      <PlanUsageCard school={school} />
      <RowCard>
        <SwitchRow
          icon={Milk}
          tone="warning"
          title={t('settings.babyAddon')}
          subtitle={t('settings.babyAddonHint')}
          value={babyAddon}
          onChange={(value) => saveChanges({ babyAddon: value })}
        />
      </RowCard>
      {isRenaming && <SchoolNameSheet name={school.name} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

export function SchoolSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const schoolQuery = useSchool();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <QueryContent query={schoolQuery}>
        {(school) => (
          <ScrollBody onRefresh={schoolQuery.refetch}>
            <SchoolSettings school={school} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
