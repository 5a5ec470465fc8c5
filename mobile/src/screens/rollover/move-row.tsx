import Archive from 'lucide-react-native/icons/archive';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import type { IconAppearance } from '@/components/icon-tile';
import { SpaceBetween } from '@/components/layout';
import { Row } from '@/components/row';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useFormatters } from '@/hooks/use-language';
import { formatFullName } from '@/lib/names';
import { radii, sizes, spacing, tones } from '@/theme';

import { ChildThumbnail } from '../children/child-thumbnail';
import type { Move } from './moves';

interface MoveRowProps {
  move: Move;
  isReadOnly: boolean;
  onEdit: () => void;
  onRetain: () => void;
}

const OUTCOME_APPEARANCES: Record<Move['outcome'], IconAppearance> = {
  moved: { icon: ArrowRight, tone: 'success' },
  retained: { icon: Repeat, tone: 'primary' },
  archived: { icon: Archive, tone: 'neutral' },
};

export function MoveRow({ move, isReadOnly, onEdit, onRetain }: MoveRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { child, target, outcome, isTooYoung } = move;
  const { icon, tone } = OUTCOME_APPEARANCES[outcome];
  return (
    <>
      <Row
        leading={<ChildThumbnail child={child} />}
        title={formatFullName(child)}
        subtitle={formatAge(child.dateOfBirth)}
        onPress={isReadOnly ? undefined : onEdit}
      >
        <Tag
          icon={icon}
          tone={isTooYoung ? 'warning' : tone}
          label={t(`rollover.outcomes.${outcome}`, { className: target?.name })}
        />
      </Row>
      {isTooYoung && (
        <View style={styles.warning}>
          <SpaceBetween>
            <Text variant="label" color="warning">
              {t('rollover.tooYoung')}
            </Text>
            {!isReadOnly && <Button variant="link" label={t('rollover.keepBack')} onPress={onRetain} />}
          </SpaceBetween>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginBottom: spacing.card,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.small,
    backgroundColor: tones.warning.container,
  },
});
