import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';

interface SubjectCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
}

/** Names what all of the selected records share: their requirement or their youth. */
export function SubjectCard({ leading, title, subtitle }: SubjectCardProps) {
  return (
    <Card tone="violet">
      <Row gap="md">
        {leading}
        <Column gap="xxs" isFlexible>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption">{subtitle}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
