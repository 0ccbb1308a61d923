import type { SectionScreenProps } from '@/app/navigation/routes';
import { CatchUpForm } from '@/components/group-record/catch-up-form';
import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { listActiveRequirements } from '@/domain/catalog';
import { useSection } from '@/hooks/use-section';

export function CatchUpScreen({ navigation, route }: SectionScreenProps<'CatchUp'>) {
  const { youthById, catalog } = useSection();
  const progress = youthById.get(route.params.youthId);
  const rank = catalog.rankById.get(route.params.rankId);
  const goBack = () => navigation.goBack();

  if (!progress || progress.youth.archived) {
    return (
      <UnavailableScreen
        title="This youth was archived"
        message="Their records are kept, and the coordinator can restore them."
        onBack={goBack}
      />
    );
  }
  if (!rank || listActiveRequirements(catalog, rank.id).length === 0) {
    return (
      <UnavailableScreen
        title="This rank has no requirements"
        message="The coordinator can add them in the Section tab."
        onBack={goBack}
      />
    );
  }
  return <CatchUpForm progress={progress} rank={rank} onClose={goBack} />;
}
