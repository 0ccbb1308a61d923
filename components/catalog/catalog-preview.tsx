import { CardList, type CardListSection } from '@/components/lists/card-list';
import { Banner } from '@/components/ui/banner';
import { Footer } from '@/components/ui/footer';
import { PixelButton } from '@/components/ui/pixel-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { planCatalogImport, type RankPlan } from '@/domain/catalog-text/import-catalog';
import type { RankDraft } from '@/domain/commands/edit-catalog';
import { formatCount } from '@/domain/text';
import { useSection } from '@/hooks/use-section';
import { joinDetails } from '@/utils/format-name';

import { countRequirements, formatCatalogCounts } from './format-catalog-counts';
import { RankHeading } from './rank-heading';
import { RequirementText } from './requirement-text';

function describePlan({ existingRankId, requirementTitles, duplicateTitles }: RankPlan): string {
  const noun = existingRankId ? 'new requirement' : 'requirement';
  const duplicateStatus = existingRankId ? 'already there' : 'repeated';
  return joinDetails([
    formatCount(requirementTitles.length, noun),
    duplicateTitles.length > 0 && `${duplicateTitles.length} ${duplicateStatus}`,
  ]);
}

function createSection(plan: RankPlan, rankIndex: number): CardListSection {
  const headingRow = {
    key: 'heading',
    render: () => <RankHeading index={rankIndex} name={plan.name} details={describePlan(plan)} />,
  };
  const requirementRows = plan.requirementTitles.map((title, index) => ({
    key: String(index),
    render: () => <RequirementText index={index} title={title} />,
  }));
  return { key: plan.name, data: [headingRow, ...requirementRows] };
}

interface CatalogPreviewProps {
  title: string;
  drafts: readonly RankDraft[];
  isBusy?: boolean;
  onConfirm: () => void;
  onBack: () => void;
}

/** Shows what `drafts` would add to the open section's catalog. */
export function CatalogPreview({ title, drafts, isBusy, onConfirm, onBack }: CatalogPreviewProps) {
  const { catalog } = useSection();
  const plans = planCatalogImport(drafts, catalog);
  const newRanks = plans.filter(({ existingRankId }) => existingRankId === null);
  const hasAdditions = newRanks.length > 0 || countRequirements(plans) > 0;

  function getRankIndex(plan: RankPlan): number {
    return plan.existingRankId
      ? catalog.activeRanks.findIndex(({ id }) => id === plan.existingRankId)
      : catalog.activeRanks.length + newRanks.indexOf(plan);
  }

  const message = hasAdditions
    ? 'You can change any of this later.'
    : 'Your catalog already has all of this.';
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={formatCatalogCounts(drafts)} onBack={onBack} />
      <CardList
        ListHeaderComponent={<Banner message={message} />}
        sections={plans.map((plan) => createSection(plan, getRankIndex(plan)))}
      />
      <Footer>
        <PixelButton
          label="Use these ranks"
          isDisabled={!hasAdditions && !isBusy}
          isBusy={isBusy}
          onPress={onConfirm}
        />
      </Footer>
    </Screen>
  );
}
