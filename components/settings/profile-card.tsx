import { useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { displayNameSchema } from '@/domain/fields';
import { useServices } from '@/hooks/use-services';
import { useUser } from '@/hooks/use-session';

import { RenameSheet } from './rename-sheet';

export function ProfileCard() {
  const { account } = useServices();
  const { id, displayName, email } = useUser();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <Card
        tone="violet"
        accessibilityLabel={`${displayName}, ${email}. Change your name`}
        onPress={() => setIsRenaming(true)}
      >
        <Row gap="md">
          <Avatar id={id} name={displayName} size="lg" />
          <Column gap="xxs" isFlexible>
            <AppText variant="heading">{displayName}</AppText>
            <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </AppText>
          </Column>
          <Icon name="edit" />
        </Row>
      </Card>
      {isRenaming && (
        <RenameSheet
          title="Change your name"
          label="Your name"
          autoComplete="name"
          name={displayName}
          schema={displayNameSchema}
          onRename={(name) => account.updateDisplayName(name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
