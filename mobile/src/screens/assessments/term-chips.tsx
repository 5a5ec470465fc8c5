import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/chips';

const TERMS = [1, 2, 3, 4];

export function TermChips({
  term,
  onChange,
}: {
  term: number | undefined;
  onChange: (term: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Chips
      options={TERMS.map((value) => ({ value, label: t('common.term', { term: value }) }))}
      value={term}
      onChange={onChange}
    />
  );
}
