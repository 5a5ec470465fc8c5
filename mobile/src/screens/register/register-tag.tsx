import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassRegister } from '@/api/types';
import { Tag } from '@/components/tag';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { countItems } from '@/lib/register';

/** The progress of a register. Renders nothing where no register is expected. */
export function RegisterTag({ register }: { register: ClassRegister | undefined }): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnlyPlan();
  if (isReadOnly || !register || register.closedDay || register.items.length === 0) return null;
  const unmarkedCount = countItems(register.items, 'unmarked');
  if (unmarkedCount > 0)
    return <Tag tone="warning" icon={Clock} label={t('register.unmarkedCount', { unmarkedCount })} />;
  return (
    <Tag
      tone="success"
      icon={Check}
      label={t('register.hereCount', { hereCount: countItems(register.items, 'here') })}
    />
  );
}
