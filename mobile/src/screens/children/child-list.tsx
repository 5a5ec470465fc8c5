import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChildSummary } from '@/api/types';
import { ListBody } from '@/components/screen/list-body';
import { SearchField } from '@/components/search-field';
import { NoMatchesState } from '@/components/states/no-matches-state';
import { formatFullName } from '@/lib/names';
import { filterBySearch } from '@/lib/search';
import { spacing } from '@/theme';

import { ChildRow } from './child-row';

interface ChildListProps {
  items: ChildSummary[];
  empty?: ReactNode;
  /** Replaces the list while the search field is empty. */
  unfilteredBody?: ReactNode;
  /** Defaults to true. */
  showsClassName?: boolean;
  /** Defaults to opening the child's profile. */
  onSelect?: (child: ChildSummary) => void;
  onRefresh: () => Promise<unknown>;
}

/** A screen's body: children under a search field. */
export function ChildList({
  items,
  empty,
  unfilteredBody,
  showsClassName = true,
  onSelect,
  onRefresh,
}: ChildListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isFiltered = searchText.trim() !== '' && items.length > 0;
  return (
    <>
      {items.length > 0 && (
        <View style={styles.search}>
          <SearchField label={t('children.search')} value={searchText} onChange={setSearchText} />
        </View>
      )}
      {unfilteredBody && !isFiltered ? (
        unfilteredBody
      ) : (
        <ListBody
          sections={[{ items: filterBySearch(items, searchText, formatFullName) }]}
          getKey={(child) => child.id}
          renderItem={(child) => <ChildRow child={child} showsClassName={showsClassName} onSelect={onSelect} />}
          empty={isFiltered ? <NoMatchesState searchText={searchText} /> : empty}
          onRefresh={onRefresh}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page, paddingTop: spacing.tiny, paddingBottom: spacing.small },
});
