import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ListBody } from '@/components/screen/list-body';
import { MessageState } from '@/components/states/message-state';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

import { groupByArea, type SkillLibrary } from './skill-library';
import { moveAreaUp, moveSkill } from './skill-order';

interface ChosenSkillsProps {
  library: SkillLibrary;
  skillIds: string[];
  onChange: (skillIds: string[]) => void;
}

/** Lists the skills as an assessment will: by area, in the order chosen here. */
export function ChosenSkills({ library, skillIds, onChange }: ChosenSkillsProps): ReactNode {
  const { t } = useTranslation();
  const sections = groupByArea(library.getSkills(skillIds));
  return (
    <ListBody
      sections={sections.map((section, index) => ({
        ...section,
        action:
          index > 0
            ? { label: t('templates.moveAreaUp'), onPress: () => onChange(moveAreaUp(sections, section)) }
            : undefined,
      }))}
      getKey={(skill) => skill.id}
      renderItem={(skill) => (
        <View style={styles.row}>
          <Text variant="caption" style={styles.text}>
            {skill.text}
          </Text>
          <IconButton
            variant="plain"
            icon={ArrowUp}
            label={t('templates.moveUp', { skill: skill.text })}
            onPress={() => onChange(moveSkill(sections, skill, -1))}
          />
          <IconButton
            variant="plain"
            icon={ArrowDown}
            label={t('templates.moveDown', { skill: skill.text })}
            onPress={() => onChange(moveSkill(sections, skill, 1))}
          />
          <IconButton
            variant="plain"
            tone="neutral"
            icon={X}
            label={t('templates.remove', { skill: skill.text })}
            onPress={() => onChange(skillIds.filter((id) => id !== skill.id))}
          />
        </View>
      )}
      empty={
        <MessageState icon={ListChecks} title={t('templates.noSkillsTitle')} message={t('templates.noSkillsMessage')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.gap, paddingVertical: spacing.small },
  text: { flexBasis: 0, flexGrow: 1 },
});
