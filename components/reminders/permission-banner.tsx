import { Banner } from '@/components/ui/banner';
import { useNotificationPermission } from '@/hooks/use-notification-permission';

/** Says how to let reminders through. Renders nothing once the permission is granted. */
export function PermissionBanner() {
  const { permission, requestPermission, openSystemSettings } = useNotificationPermission();

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Notifications are turned off"
        message="Reminders can't reach you. Open your phone's settings, choose Notifications and allow them for Trailmark."
        action={{ label: 'Open phone settings', onPress: openSystemSettings }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications-none"
        message="Reminders need your permission to appear on this phone."
        action={{ label: 'Allow', onPress: requestPermission }}
      />
    );
  }
  return null;
}
