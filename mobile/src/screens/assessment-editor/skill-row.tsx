import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssessedSkill, Rating } from '@/api/types';
import { IconButton } from '@/components/icon-button';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { sizes, spacing } from '@/theme';

import { RATING_APPEARANCES } from './ratings';

interface SkillRowProps {
  skill: AssessedSkill;
  isEditable: boolean;
  onRate: (skillId: string, rating: Rating | null) => void;
  onEditNote: (skill: AssessedSkill) => void;
}

/** Tapping the selected rating clears it. Memoised, so that a rating renders only its own row. */
export const SkillRow = memo(function SkillRow({ skill, isEditable, onRate, onEditNote }: SkillRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text style={styles.skillText}>{skill.text}</Text>
        {isEditable && (
          <IconButton
            variant="plain"
            tone={skill.note ? 'primary' : 'neutral'}
            icon={skill.note ? MessageSquareText : MessageSquarePlus}
            label={t('assessments.noteOn', { skill: skill.text })}
            onPress={() => onEditNote(skill)}
          />
        )}
      </View>
      <SegmentedControl
        label={skill.text}
        options={RATING_APPEARANCES.map((option) => ({ ...option, label: t(`assessments.ratings.${option.value}`) }))}
        value={skill.rating}
        isDisabled={!isEditable}
        onChange={(rating) => onRate(skill.id, rating === skill.rating ? null : rating)}
      />
      {skill.note && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {skill.note}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: 2, paddingBottom: 14 },
  heading: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', marginRight: -spacing.small },
  skillText: { flexGrow: 1, paddingVertical: spacing.small },
  note: { paddingTop: spacing.small },
});
