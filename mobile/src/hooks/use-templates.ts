import { listTemplates } from '@/api/endpoints/templates';
import type { TemplateSummary } from '@/api/types';

import type { ScreenQuery } from './types';
import { useScreenQuery } from './use-screen-query';

export function useTemplates(): ScreenQuery<TemplateSummary[]> {
  return useScreenQuery({ queryKey: ['templates'], queryFn: listTemplates });
}
