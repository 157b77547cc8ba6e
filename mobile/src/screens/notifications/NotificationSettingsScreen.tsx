import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { PushPermissionNotice } from '../../features/notifications/PushPermissionNotice';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import {
  useNotificationPreferences,
  useSetNotificationToggle,
  type NotificationToggle,
} from '../../hooks/notifications';

interface ToggleRowProps {
  toggle: NotificationToggle;
  icon: IconName;
  isEnabled: boolean;
}

function ToggleRow({ toggle, icon, isEnabled }: ToggleRowProps) {
  const { t } = useTranslation();
  const setToggle = useSetNotificationToggle(toggle);
  return (
    <SwitchRow
      icon={icon}
      title={t(`notifications.settings.${toggle}.title`)}
      subtitle={t(`notifications.settings.${toggle}.description`)}
      value={setToggle.pendingInput ?? isEnabled}
      disabled={setToggle.disabled}
      onChange={setToggle.mutate}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationPreferences();
  return (
    <Screen title={t('notifications.settings.title')}>
      <PushPermissionNotice message={t('notifications.permission.settingsMessage')} />
      <Section title={t('notifications.settings.heading')}>
        <QueryView query={query} compact>
          {({ reminders, waitlist, offers }) => (
            <ListCard>
              <ToggleRow toggle="reminders" icon="alarm-outline" isEnabled={reminders} />
              <ToggleRow toggle="waitlist" icon="hourglass-outline" isEnabled={waitlist} />
              <ToggleRow toggle="offers" icon="pricetag-outline" isEnabled={offers} />
            </ListCard>
          )}
        </QueryView>
      </Section>
      <Notice message={t('notifications.settings.footnote')} />
    </Screen>
  );
}
