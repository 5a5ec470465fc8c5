import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/checkbox';
import { PickerButton } from '@/components/form/picker-button';
import { Columns } from '@/components/layout';
import type { SelectionProps } from '@/components/option';
import { OptionSheet } from '@/components/option-sheet';
import { ListBody } from '@/components/screen/list-body';
import { MessageState } from '@/components/states/message-state';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/theme';

import { AGE_BANDS } from '../classes/age-bands';
import { LibraryNotice } from './library-notice';
import {
  EMPTY_SKILL_FILTER,
  groupByArea,
  type LibrarySkill,
  type SkillFilter,
  type SkillLibrary,
} from './skill-library';

interface SkillPickerProps {
  library: SkillLibrary;
  filter: SkillFilter;
  skillIds: string[];
  onChangeFilter: (filter: SkillFilter) => void;
  onChange: (skillIds: string[]) => void;
}

function FilterButton({ title, ...selection }: SelectionProps<string> & { title: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = selection.options.find(({ value }) => value === selection.value)?.label;
  return (
    <>
      <PickerButton
        label={title}
        valueText={valueText}
        icon={ChevronDown}
        isInvalid={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...selection} title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function SkillPicker({ library, filter, skillIds, onChangeFilter, onChange }: SkillPickerProps): ReactNode {
  const { t } = useTranslation();
  const chosenIds = new Set(skillIds);
  const bracketOptions = AGE_BANDS.map((value) => ({ value, label: t(`classes.ageBands.${value}`) }));
  const areaOptions = groupByArea(library.findSkills({ ...EMPTY_SKILL_FILTER, bracket: filter.bracket })).map(
    ({ title }) => ({ value: title, label: title }),
  );
  const areAllChosen = (skills: LibrarySkill[]): boolean => skills.every(({ id }) => chosenIds.has(id));

  function toggleSkills(skills: LibrarySkill[]): void {
    const toggledIds = skills.map(({ id }) => id);
    onChange(
      areAllChosen(skills)
        ? skillIds.filter((id) => !toggledIds.includes(id))
        : [...new Set([...skillIds, ...toggledIds])],
    );
  }

  /** Keeps the area if `bracket` has skills in it. */
  function selectBracket(bracket: string): void {
    const hasArea = library.findSkills({ ...filter, searchText: '', bracket }).length > 0;
    onChangeFilter({ ...filter, bracket, areaName: hasArea ? filter.areaName : '' });
  }

  const sections = groupByArea(library.findSkills(filter)).map(({ title, items }) => ({
    title,
    items,
    action: {
      label: t(areAllChosen(items) ? 'templates.tickNone' : 'templates.tickAll'),
      onPress: () => toggleSkills(items),
    },
  }));
  return (
    <ListBody
      sections={sections}
      getKey={(skill) => skill.id}
      renderItem={(skill) => (
        <Touchable
          role="checkbox"
          aria-checked={chosenIds.has(skill.id)}
          style={styles.row}
          onPress={() => toggleSkills([skill])}
        >
          <Checkbox isChecked={chosenIds.has(skill.id)} />
          <View style={styles.text}>
            <Text>{skill.text}</Text>
            <Text variant="caption" color="textSecondary">
              {bracketOptions.find(({ value }) => value === skill.bracket)?.label}
            </Text>
          </View>
        </Touchable>
      )}
      header={
        <>
          <Columns>
            <FilterButton
              title={t('classes.ageBand')}
              options={[{ value: '', label: t('templates.allAges') }, ...bracketOptions]}
              value={filter.bracket}
              onChange={selectBracket}
            />
            <FilterButton
              title={t('templates.area')}
              options={[{ value: '', label: t('templates.allAreas') }, ...areaOptions]}
              value={filter.areaName}
              onChange={(areaName) => onChangeFilter({ ...filter, areaName })}
            />
          </Columns>
          <LibraryNotice />
        </>
      }
      empty={
        <MessageState
          icon={Search}
          title={t('common.noMatchesTitle', { searchText: filter.searchText.trim() })}
          message={t('templates.noMatchesMessage')}
          secondaryAction={{ label: t('templates.showAll'), onPress: () => onChangeFilter(EMPTY_SKILL_FILTER) }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.gap },
  text: { flex: 1 },
});
