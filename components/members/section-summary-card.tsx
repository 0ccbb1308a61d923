import { useState } from 'react';

import { SectionEmblem } from '@/components/sections/section-emblem';
import { RenameSheet } from '@/components/settings/rename-sheet';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { sectionNameSchema } from '@/domain/fields';
import { ROLE_LABELS, SECTION_TYPE_LABELS } from '@/domain/labels';
import { formatCount } from '@/domain/text';
import { useMembership, useSection } from '@/hooks/use-section';
import { useServices } from '@/hooks/use-services';
import { joinDetails } from '@/utils/format-name';

export function SectionSummaryCard() {
  const { backend } = useServices();
  const { section, activeYouth } = useSection();
  const { role } = useMembership();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <Card tone="violet">
        <Row gap="md">
          <SectionEmblem type={section.type} />
          <Column gap="xxs" isFlexible>
            <AppText variant="heading">{section.name}</AppText>
            <AppText variant="caption">
              {joinDetails([
                SECTION_TYPE_LABELS[section.type],
                formatCount(activeYouth.length, 'youth', 'youth'),
              ])}
            </AppText>
            <AppText variant="label">{ROLE_LABELS[role]}</AppText>
          </Column>
          {role === 'coordinator' && (
            <IconButton icon="edit" label="Rename section" onPress={() => setIsRenaming(true)} />
          )}
        </Row>
      </Card>
      {isRenaming && (
        <RenameSheet
          title="Rename section"
          label="Section name"
          name={section.name}
          schema={sectionNameSchema}
          onRename={(name) => backend.call('renameSection', { sectionId: section.id, name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
