import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssessedSkill, RatingChange } from '@/api/types';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { sizes, spacing } from '@/theme';

import { RatingControl } from './rating-control';

interface SkillRowProps extends AssessedSkill {
  childId: string;
  /** The skill's open or monitored flag. */
  redFlagId: string | undefined;
  isEditable: boolean;
  onEdit: (changes: { ratings: RatingChange[] }) => void;
  onEditNote: (skillId: string) => void;
}

/** Every prop is a primitive or a stable function, so a rating renders only its own row. */
export const SkillRow = memo(function SkillRow({
  id: skillId,
  text,
  rating,
  note,
  childId,
  redFlagId,
  isEditable,
  onEdit,
  onEditNote,
}: SkillRowProps): ReactNode {
  const { t } = useTranslation();

  function openRedFlag(): void {
    if (redFlagId) router.push(`/red-flags/${redFlagId}`);
    else router.push({ pathname: '/red-flags/new', params: { childId, skillId, skillText: text } });
  }

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text style={styles.skillText}>{text}</Text>
        {isEditable && (
          <IconButton
            variant="plain"
            tone={note ? 'primary' : 'neutral'}
            icon={note ? MessageSquareText : MessageSquarePlus}
            label={t('assessments.noteOn', { skill: text })}
            onPress={() => onEditNote(skillId)}
          />
        )}
        <IconButton
          variant={redFlagId ? 'tonal' : 'plain'}
          tone={redFlagId ? 'error' : 'neutral'}
          icon={Flag}
          label={t(redFlagId ? 'redFlags.openOn' : 'redFlags.raiseOn', { skill: text })}
          onPress={openRedFlag}
        />
      </View>
      <RatingControl
        label={text}
        rating={rating}
        isDisabled={!isEditable}
        onChange={(newRating) => onEdit({ ratings: [{ skillId, rating: newRating }] })}
      />
      {note && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: 2, paddingBottom: 14 },
  heading: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', marginRight: -spacing.tiny },
  skillText: { flexBasis: 0, flexGrow: 1, paddingVertical: spacing.small },
  note: { paddingTop: spacing.small },
});
