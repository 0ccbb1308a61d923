import { Avatar } from '@/components/ui/avatar';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { ROLE_LABELS } from '@/domain/labels';
import { listAdults } from '@/domain/members';
import { useSection } from '@/hooks/use-section';
import { joinDetails } from '@/utils/format-name';

/** The section's adults, without edit controls. */
export function LeadersOverview() {
  const view = useSection();
  return (
    <LabeledGroup label="Leaders">
      <ListCard>
        {listAdults(view).map(({ userId, displayName, role }) => (
          <ListRow
            key={userId}
            leading={<Avatar id={userId} name={displayName} />}
            title={displayName}
            subtitle={joinDetails([ROLE_LABELS[role], userId === view.membership.userId && 'You'])}
          />
        ))}
      </ListCard>
    </LabeledGroup>
  );
}
