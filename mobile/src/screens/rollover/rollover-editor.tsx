import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Baby from 'lucide-react-native/icons/baby';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewRollover, Rollover, RolloverChild, RolloverPlan } from '@/api/types';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { confirmDiscard } from '@/components/form/confirm-discard';
import { ErrorBanner } from '@/components/form/error-banner';
import { IllustratedCard } from '@/components/illustrated-card';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { Text } from '@/components/text';
import type { Mutation } from '@/hooks/types';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { formatFullName } from '@/lib/names';
import { appendParagraph } from '@/lib/text';
import { requestConfirmation } from '@/store/confirmation';

import { MoveRow } from './move-row';
import { countOutcomes, filterValidOverrides, listMoves, type Move, type TargetOverrides } from './moves';
import { type MoveSelection, TargetSheet } from './target-sheet';

interface RolloverEditorProps {
  plan: RolloverPlan;
  runRollover: Mutation<NewRollover, Rollover>;
  onRefresh: () => Promise<unknown>;
}

export function RolloverEditor({ plan, runRollover, onRefresh }: RolloverEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnlyPlan();
  const [editedOverrides, setEditedOverrides] = useState<TargetOverrides>(new Map());
  const [selection, setSelection] = useState<MoveSelection>();
  const overrides = filterValidOverrides(plan, editedOverrides);
  usePreventRemove(overrides.size > 0, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));

  const { fromYear, isEarly } = plan;
  const year = fromYear + 1;
  const moves = listMoves(plan, overrides);
  const tooYoungMoves = moves.filter((move) => move.isTooYoung);
  const summary = t('rollover.summary', countOutcomes(moves));

  function setTargets(changedMoves: Move[], getTargetKey: (child: RolloverChild) => string | null): void {
    const changes = changedMoves.map(({ child }) => [child.id, getTargetKey(child)] as const);
    setEditedOverrides(new Map([...overrides, ...changes]));
  }

  function retainChildren(retainedMoves: Move[]): void {
    setTargets(retainedMoves, (child) => child.sameBandKey);
  }

  function confirmRollover(): void {
    requestConfirmation({
      title: t('rollover.confirmTitle', { year }),
      message: appendParagraph(summary, t('rollover.confirmMessage', { fromYear })),
      confirmLabel: t('rollover.start', { year }),
      isDestructive: isEarly,
      onConfirm: () =>
        runRollover.mutate({
          fromYear,
          overrides: [...overrides].map(([childId, targetKey]) => ({ childId, targetKey })),
        }),
    });
  }

  const sections = plan.sourceClasses.map(({ id, name: title }) => {
    const items = moves.filter(({ child }) => child.classId === id);
    const action = { label: t('rollover.moveAll'), onPress: () => setSelection({ title, moves: items }) };
    return { title, items, action: isReadOnly ? undefined : action };
  });
  const header = (
    <>
      <ReadOnlyPlanBanner />
      <IllustratedCard label={t('rollover.preview')} title={t('rollover.years', { fromYear, year })}>
        <Text variant="caption" color="onSolidSecondary">
          {summary}
        </Text>
      </IllustratedCard>
      {isEarly && !isReadOnly && (
        <Banner tone="accent" icon={CalendarClock} message={t('rollover.earlyHint', { fromYear })} />
      )}
      {tooYoungMoves.length > 0 && !isReadOnly && (
        <Banner
          tone="warning"
          icon={Baby}
          message={t('rollover.tooYoungCount', { count: tooYoungMoves.length })}
          action={{
            label: t('rollover.keepAllBack', { count: tooYoungMoves.length }),
            onPress: () => retainChildren(tooYoungMoves),
          }}
        />
      )}
    </>
  );
  const footer = !isReadOnly && (
    <>
      <ErrorBanner error={runRollover.error} />
      <Button label={t('rollover.start', { year })} isLoading={runRollover.isPending} onPress={confirmRollover} />
    </>
  );
  return (
    <Screen header={<Header title={t('rollover.title')} />} footer={footer}>
      <ListBody
        header={header}
        sections={sections}
        getKey={({ child }) => child.id}
        renderItem={(move) => (
          <MoveRow
            move={move}
            isReadOnly={isReadOnly}
            onEdit={() => setSelection({ title: formatFullName(move.child), moves: [move] })}
            onRetain={() => retainChildren([move])}
          />
        )}
        onRefresh={onRefresh}
      />
      {selection && (
        <TargetSheet
          {...selection}
          plan={plan}
          onChange={(targetKey) => setTargets(selection.moves, () => targetKey)}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Screen>
  );
}
