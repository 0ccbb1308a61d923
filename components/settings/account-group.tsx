import { BusyIndicator } from '@/components/ui/busy-indicator';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { useSignOut } from '@/hooks/use-sign-out';

export function AccountGroup({ onDeleteAccount }: { onDeleteAccount: () => void }) {
  const signOut = useSignOut();
  return (
    <LabeledGroup label="Account">
      <ListCard>
        <ListRow
          icon="logout"
          title="Sign out"
          trailing={signOut.isRunning && <BusyIndicator />}
          hasChevron={false}
          onPress={signOut.run}
        />
        <ListRow
          icon="delete-forever"
          title="Delete account"
          isDestructive
          hasChevron
          onPress={onDeleteAccount}
        />
      </ListCard>
    </LabeledGroup>
  );
}
