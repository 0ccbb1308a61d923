import type { SectionScreenProps } from '@/app/navigation/routes';
import { RecordEditor } from '@/components/progress/record-editor';
import { RecordViewer } from '@/components/progress/record-viewer';
import { AppText } from '@/components/ui/app-text';
import { Sheet } from '@/components/ui/sheet';
import { getFullName } from '@/domain/text';
import { getRecord } from '@/domain/youth-progress';
import { useSection } from '@/hooks/use-section';
import { joinDetails } from '@/utils/format-name';

export function RecordSheetScreen({ navigation, route }: SectionScreenProps<'RecordSheet'>) {
  const { catalog, membership, youthById } = useSection();
  const progress = youthById.get(route.params.youthId);
  const requirement = catalog.requirementById.get(route.params.requirementId);
  const close = () => navigation.goBack();

  if (!progress || !requirement) {
    return (
      <Sheet title="This record is not on your phone" onClose={close}>
        <AppText color="textMuted">Sync, then open it again.</AppText>
      </Sheet>
    );
  }

  const RecordSheet = membership.role === 'youth' ? RecordViewer : RecordEditor;
  return (
    <RecordSheet
      youth={progress.youth}
      requirement={requirement}
      record={getRecord(progress, requirement.id)}
      subtitle={joinDetails([
        getFullName(progress.youth),
        catalog.rankById.get(requirement.rankId)?.name,
      ])}
      onClose={close}
    />
  );
}
