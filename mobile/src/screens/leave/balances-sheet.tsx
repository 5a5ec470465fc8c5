import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeaveType, StaffProfile } from '@/api/types';
import { pickChangedValues } from '@/components/form/changed-values';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Text } from '@/components/text';
import { useFormatters } from '@/hooks/use-language';
import { useAdjustLeaveBalances } from '@/hooks/use-leave';

import { LEAVE_TYPES } from './leave-appearances';

const DECIMAL_PATTERN = /^\d{1,3}([.,]\d{1,2})?$/;

export function BalancesSheet({ profile, onClose }: { profile: StaffProfile; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const adjustBalances = useAdjustLeaveBalances(profile.id);
  const { annual, sick, family } = profile.leaveBalances;
  const [defaultValues] = useState({
    annual: formatDecimal(annual),
    sick: formatDecimal(sick),
    family: formatDecimal(family),
  });
  const form = useForm({ defaultValues });

  async function saveBalances(values: Record<LeaveType, string>): Promise<void> {
    const changes = pickChangedValues(values, defaultValues);
    if (!changes) return;
    const entries = Object.entries(changes).map(([type, text]) => [type, Number(text.replace(',', '.'))] as const);
    await adjustBalances.mutateAsync(Object.fromEntries(entries));
  }

  return (
    <FormSheet
      form={form}
      title={t('leave.daysLeft')}
      subtitle={profile.name}
      onSubmit={saveBalances}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('leave.adjustHint')}</Text>
      {LEAVE_TYPES.map((type, index) => (
        <TextField
          key={type}
          form={form}
          name={type}
          nextName={LEAVE_TYPES[index + 1]}
          label={t(`leave.types.${type}`)}
          inputMode="decimal"
          validate={(text) => (DECIMAL_PATTERN.test(text.trim()) ? undefined : 'invalid')}
        />
      ))}
    </FormSheet>
  );
}
