import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { YOUTH_SORTS, type YouthSort } from '@/domain/youth-rows';

const SORT_LABELS: Record<YouthSort, string> = { name: 'Name', age: 'Age', rank: 'Rank' };
const SORT_OPTIONS = YOUTH_SORTS.map((value) => ({ value, label: SORT_LABELS[value] }));

interface YouthListControlsProps {
  query: string;
  onChangeQuery: (query: string) => void;
  sort: YouthSort;
  onChangeSort: (sort: YouthSort) => void;
}

export function YouthListControls({
  query,
  onChangeQuery,
  sort,
  onChangeSort,
}: YouthListControlsProps) {
  return (
    <Row align="stretch" isWrapping>
      <SearchField
        label="Search youth"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.search}
      />
      <SegmentedControl
        label="Sort by"
        options={SORT_OPTIONS}
        value={sort}
        onChange={onChangeSort}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The sort control wraps onto its own line where it would leave the field less than its basis.
  search: { flexGrow: 1, flexBasis: '38%' },
});
