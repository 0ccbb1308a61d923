import { useState } from 'react';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { CsvExports } from '@/components/reports/csv-exports';
import { ReportCard } from '@/components/reports/report-card';
import { RankGridPicker, YouthReportPicker } from '@/components/reports/report-pickers';
import { EmptyState } from '@/components/ui/empty-state';
import { FormScreen } from '@/components/ui/form-screen';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useSection } from '@/hooks/use-section';
import { useStepBack } from '@/hooks/use-step-back';

const PDF_TITLES = { youth: 'Progress report', rank: 'Rank grid' };

export function ReportsScreen({ navigation }: SectionScreenProps<'Reports'>) {
  const { section, membership, activeYouth, allYouth } = useSection();
  const [openPicker, setOpenPicker] = useState<keyof typeof PDF_TITLES | null>(null);
  const goBack = () => navigation.goBack();
  useStepBack(openPicker !== null, () => setOpenPicker(null));

  if (openPicker) {
    return (
      <Screen>
        <ScreenHeader title={PDF_TITLES[openPicker]} onBack={goBack} />
        {openPicker === 'youth' ? <YouthReportPicker /> : <RankGridPicker />}
      </Screen>
    );
  }

  if (allYouth.length === 0) {
    return (
      <FormScreen title="Reports" subtitle={section.name} onBack={goBack}>
        <EmptyState
          illustration="logbook"
          title="Nothing to report yet"
          message="Once the section has youth, you can print their progress here."
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen title="Reports" subtitle={section.name} onBack={goBack}>
      <LabeledGroup label="Print or send (PDF)">
        <ReportCard
          title={PDF_TITLES.youth}
          description="One youth’s trail, with dates and notes, for their family."
          icon="person"
          tone="pink"
          isDisabled={activeYouth.length === 0}
          onPress={() => setOpenPicker('youth')}
        />
        <ReportCard
          title={PDF_TITLES.rank}
          description="A tick sheet to take to camp. No birth dates or notes."
          icon="grid-on"
          tone="blue"
          isDisabled={activeYouth.length === 0}
          onPress={() => setOpenPicker('rank')}
        />
      </LabeledGroup>
      {membership.role === 'coordinator' && <CsvExports />}
    </FormScreen>
  );
}
