import { useMutation } from '@tanstack/react-query';

import { fetchSkillList } from '@/api/endpoints/skills';
import { createTemplate, deleteTemplate, getTemplate, listTemplates, updateTemplate } from '@/api/endpoints/templates';
import type { NewTemplate, SkillList, Template, TemplateSummary } from '@/api/types';
import { queryClient } from '@/lib/query-client';

import type { Mutation, ScreenQuery } from './types';
import { useScreenQuery } from './use-screen-query';

const SKILL_LIST_QUERY_KEY = ['skills'];

/** Downloaded once, and revalidated at its first use after each start of the app. */
export function useSkillList(): ScreenQuery<SkillList> {
  return useScreenQuery<SkillList>({
    queryKey: SKILL_LIST_QUERY_KEY,
    queryFn: () => fetchSkillList(queryClient.getQueryData(SKILL_LIST_QUERY_KEY)),
    staleTime: Infinity,
    meta: { isUnaffectedByWrites: true },
  });
}

export function useTemplates(): ScreenQuery<TemplateSummary[]> {
  return useScreenQuery({ queryKey: ['templates'], queryFn: listTemplates });
}

export function useTemplate(templateId: string): ScreenQuery<Template> {
  return useScreenQuery({ queryKey: ['template', templateId], queryFn: () => getTemplate(templateId) });
}

/** Creates a template, or updates the one with `templateId`. */
export function useSaveTemplate(templateId?: string): Mutation<NewTemplate, Template> {
  return useMutation({
    mutationFn: (values) => (templateId ? updateTemplate(templateId, values) : createTemplate(values)),
    onSuccess: (template) => queryClient.setQueryData(['template', template.id], template),
  });
}

export function useDeleteTemplate(templateId: string): Mutation {
  return useMutation({ mutationFn: () => deleteTemplate(templateId) });
}
