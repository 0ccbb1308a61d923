import { Banner } from '@/components/ui/banner';
import { useConnection } from '@/hooks/use-sync';

/** Says in advance that an action needs a connection. The action stays enabled: signal can return. */
export function ConnectionNotice({ message }: { message: string }) {
  if (useConnection() !== 'offline') return null;
  return <Banner tone="warning" icon="cloud-off" message={`Offline. ${message}`} />;
}
