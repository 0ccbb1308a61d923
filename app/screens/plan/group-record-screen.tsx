import type { SectionScreenProps } from '@/app/navigation/routes';
import { GroupRecordForm } from '@/components/group-record/group-record-form';
import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { listPlanRanks } from '@/domain/plan/requirement-needs';
import { useSection } from '@/hooks/use-section';

export function GroupRecordScreen({ navigation, route }: SectionScreenProps<'GroupRecord'>) {
  const view = useSection();
  const requirement = view.catalog.requirementById.get(route.params.requirementId);
  const rank = listPlanRanks(view).find(({ id }) => id === requirement?.rankId);
  const goBack = () => navigation.goBack();

  if (!requirement || requirement.archived || !rank) {
    return (
      <UnavailableScreen
        title="This requirement was archived"
        message="Its records are kept, and the coordinator can restore it."
        onBack={goBack}
      />
    );
  }
  return <GroupRecordForm requirement={requirement} rank={rank} onClose={goBack} />;
}
