import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import type { FeedFilter } from '@/domain/feed/feed';
import { getMemberName } from '@/domain/section-view';
import { getFullName } from '@/domain/text';
import { useSection } from '@/hooks/use-section';

interface ActiveFiltersProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

export function ActiveFilters({ filter: { youthId, authorId }, onChange }: ActiveFiltersProps) {
  const view = useSection();
  const youth = youthId ? view.youthById.get(youthId)?.youth : undefined;
  return (
    <Row isWrapping>
      {youth && <FilterChip label={getFullName(youth)} onRemove={() => onChange({ authorId })} />}
      {!!authorId && (
        <FilterChip
          label={`By ${getMemberName(view, authorId)}`}
          onRemove={() => onChange({ youthId })}
        />
      )}
    </Row>
  );
}

function FilterChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return (
    <Chip
      label={label}
      accessibilityLabel={`Remove filter: ${label}`}
      trailingIcon="close"
      isSelected
      onPress={onRemove}
    />
  );
}
