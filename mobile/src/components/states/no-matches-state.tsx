import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from './message-state';

export function NoMatchesState({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState
      icon={Search}
      title={t('common.noMatchesTitle', { searchText: searchText.trim() })}
      message={t('common.noMatchesMessage')}
    />
  );
}
