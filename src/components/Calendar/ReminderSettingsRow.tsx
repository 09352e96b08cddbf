import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import { AppState, View } from 'react-native';
import {
  formatReminderLead,
  REMINDER_LEADS,
  type ReminderLead,
} from '../../domain/calendar/reminders';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import type { NotificationPermission } from '../../services/notifications/types';
import { ListRow, MenuSheet } from '../ui';

/** The lead time of event reminders, as a row of a `ListCard`. */
export function ReminderSettingsRow() {
  const { notifications, links } = useServices();
  const [lead, setLead] = usePreference('reminderLeadMinutes');
  const [permission, setPermission] = useState<NotificationPermission>();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    function readPermission() {
      void notifications.getPermission().then(setPermission);
    }
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifications]);

  async function chooseLead(chosenLead: ReminderLead) {
    setLead(chosenLead);
    if (chosenLead !== null) {
      setPermission(await notifications.requestPermission());
    }
  }

  return (
    <View>
      <ListRow
        icon={Bell}
        title="Event reminders"
        value={formatReminderLead(lead)}
        onPress={() => setIsOpen(true)}
      />
      {lead !== null && permission === 'denied' && (
        <ListRow
          icon={BellOff}
          isDestructive
          title="Notifications are turned off"
          subtitle="Allow them in your phone’s settings to get reminders."
          onPress={() => void links.openAppSettings()}
        />
      )}
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Remind me"
        items={REMINDER_LEADS.map(option => ({
          label: formatReminderLead(option),
          isSelected: option === lead,
          onPress: () => void chooseLead(option),
        }))}
      />
    </View>
  );
}
