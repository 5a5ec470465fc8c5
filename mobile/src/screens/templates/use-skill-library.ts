import { useMemo } from 'react';

import type { ScreenQuery } from '@/hooks/types';
import { useInterfaceLanguage } from '@/hooks/use-language';
import { useSkillList } from '@/hooks/use-templates';

import { createSkillLibrary, type SkillLibrary } from './skill-library';

export function useSkillLibrary(): ScreenQuery<SkillLibrary> {
  const language = useInterfaceLanguage();
  const { data: skillList, error, refetch } = useSkillList();
  const data = useMemo(() => skillList && createSkillLibrary(skillList, language), [skillList, language]);
  return { data, error, refetch };
}
