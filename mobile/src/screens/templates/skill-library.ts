import type { Language, SkillList } from '@/api/types';
import { createSearchFilter } from '@/lib/search';

export interface LibrarySkill {
  id: string;
  text: string;
  areaName: string;
  /** An `AgeBand`. The three Grade R subjects share `grade_r`. */
  bracket: string;
}

/** An empty string applies no filter. */
export interface SkillFilter {
  searchText: string;
  bracket: string;
  areaName: string;
}

export interface SkillLibrary {
  /** Searches the text in both languages. */
  findSkills: (filter: SkillFilter) => LibrarySkill[];
  getSkills: (skillIds: string[]) => LibrarySkill[];
}

export interface AreaSection {
  title: string;
  items: LibrarySkill[];
}

export const EMPTY_SKILL_FILTER: SkillFilter = { searchText: '', bracket: '', areaName: '' };

export function createSkillLibrary({ items, areas }: SkillList, language: Language): SkillLibrary {
  const areaNames = new Map(areas.map(({ area, nameEn, nameAf }) => [area, language === 'en' ? nameEn : nameAf]));
  const skills = items.map((skill) => ({
    ...skill,
    text: language === 'en' ? skill.textEn : skill.textAf,
    areaName: areaNames.get(skill.area) ?? '',
    bracket: skill.framework === 'grade_r' ? 'grade_r' : skill.bracketOrSubject,
  }));
  const skillsById = new Map(skills.map((skill) => [skill.id, skill]));
  const searchSkills = createSearchFilter(skills, ({ textEn, textAf }) => `${textEn} ${textAf}`);
  return {
    findSkills: ({ searchText, bracket, areaName }) =>
      searchSkills(searchText).filter(
        (skill) => (!bracket || skill.bracket === bracket) && (!areaName || skill.areaName === areaName),
      ),
    getSkills: (skillIds) => skillIds.flatMap((skillId) => skillsById.get(skillId) ?? []),
  };
}

/** Areas keep the order of their first skill, as they do in an assessment. */
export function groupByArea(skills: LibrarySkill[]): AreaSection[] {
  const sections = new Map<string, AreaSection>();
  for (const skill of skills) {
    const section = sections.get(skill.areaName) ?? { title: skill.areaName, items: [] };
    section.items.push(skill);
    sections.set(skill.areaName, section);
  }
  return [...sections.values()];
}
