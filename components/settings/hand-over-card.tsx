import { useState } from 'react';

import { SectionEmblem } from '@/components/sections/section-emblem';
import { ActionMenu } from '@/components/ui/action-menu';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { PixelButton } from '@/components/ui/pixel-button';
import { Row } from '@/components/ui/row';
import { listLeaders } from '@/domain/members';
import type { SectionView } from '@/domain/section-view';
import { useTransferSection } from '@/hooks/use-transfer-section';

interface HandOverCardProps {
  view: SectionView;
  onOpenNotSent: () => void;
}

/** A section whose leaders need a new coordinator before the user's account can be deleted. */
export function HandOverCard({ view, onOpenNotSent }: HandOverCardProps) {
  const { section } = view;
  const transfer = useTransferSection(section.id, onOpenNotSent);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Card>
      <Row gap="md">
        <SectionEmblem type={section.type} />
        <Column gap="xxs" isFlexible>
          <AppText variant="name">{section.name}</AppText>
          <AppText variant="caption" color="textMuted">
            It needs a new coordinator.
          </AppText>
        </Column>
      </Row>
      <PixelButton
        label="Choose a leader"
        variant="secondary"
        isBusy={transfer.isRunning}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionMenu
          title="Who takes over?"
          subtitle={section.name}
          actions={listLeaders(view).map((leader) => ({
            key: leader.id,
            label: leader.displayName,
            icon: 'person',
            onPress: () => void transfer.run(leader),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}
