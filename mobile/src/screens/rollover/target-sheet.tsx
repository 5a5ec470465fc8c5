import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RolloverPlan } from '@/api/types';
import type { Option } from '@/components/option';
import { OptionSheet } from '@/components/option-sheet';

import { AGE_BAND_APPEARANCES } from '../classes/age-bands';
import type { Move } from './moves';

/** One child, or all the children of a class. */
export interface MoveSelection {
  title: string;
  moves: Move[];
}

interface TargetSheetProps extends MoveSelection {
  plan: RolloverPlan;
  onChange: (targetKey: string | null) => void;
  onClose: () => void;
}

export function TargetSheet({ plan, moves, ...sheetProps }: TargetSheetProps): ReactNode {
  const { t } = useTranslation();
  const targetKeys = [...new Set(moves.map(({ target }) => target?.key ?? null))];
  const options: Option<string | null>[] = [
    ...plan.targetClasses.map(({ key, name, ageBand, origin }) => ({
      ...AGE_BAND_APPEARANCES[ageBand],
      value: key,
      label: name,
      description: t(origin === 'generated' ? 'rollover.generatedClass' : `classes.ageBands.${ageBand}`),
    })),
    {
      value: null,
      icon: Archive,
      tone: 'neutral',
      label: t('rollover.outcomes.archived'),
      description: t('rollover.archiveHint'),
    },
  ];
  return (
    <OptionSheet
      {...sheetProps}
      subtitle={t('rollover.targetHint', { year: plan.fromYear + 1 })}
      options={options}
      value={targetKeys.length === 1 ? targetKeys[0] : undefined}
    />
  );
}
