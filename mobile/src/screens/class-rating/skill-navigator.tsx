import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassRatings } from '@/api/types';
import { RowCard } from '@/components/card';
import { Chips } from '@/components/chips';
import { OptionSheet } from '@/components/option-sheet';
import { Row } from '@/components/row';
import { colors } from '@/theme';

interface SkillNavigatorProps {
  skills: ClassRatings['skills'];
  skillIndex: number;
  onSelect: (skillIndex: number) => void;
}

/** Shows the current skill. A chip jumps to an area, and the card lists that area's skills. */
export function SkillNavigator({ skills, skillIndex, onSelect }: SkillNavigatorProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const skill = skills[skillIndex];
  if (!skill) return null;
  const areaNames = [...new Set(skills.map(({ areaName }) => areaName))];
  const skillOptions = skills.flatMap(({ text, areaName }, index) =>
    areaName === skill.areaName ? [{ value: index, label: text }] : [],
  );
  return (
    <>
      <Chips
        options={areaNames.map((name) => ({ value: name, label: name }))}
        value={skill.areaName}
        onChange={(name) => onSelect(skills.findIndex(({ areaName }) => areaName === name))}
      />
      <RowCard>
        <Row
          title={skill.text}
          subtitle={t('assessments.skillPosition', { position: skillIndex + 1, skillCount: skills.length })}
          trailing={<ChevronDown size={20} color={colors.primary} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowCard>
      {isSheetOpen && (
        <OptionSheet
          title={skill.areaName}
          options={skillOptions}
          value={skillIndex}
          onChange={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
