import { View } from 'react-native';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { joinDetails, joinPhrases } from '../../../lib/text';
import { useLayout } from '../../../theme/useLayout';

const DEFAULT_ICON = { icon: 'notifications-outline' };
const FAMILY_ICON = { icon: 'people-outline' };
const APPROVAL_ICON = { icon: 'checkmark', tone: 'success' };
const REFUSAL_ICON = { icon: 'remove-circle-outline' };
const TYPE_ICONS = {
  created: { icon: 'calendar-outline' },
  cancelled: { icon: 'close', tone: 'danger' },
  restored: { icon: 'refresh', tone: 'success' },
  rescheduled: { icon: 'swap-horizontal', tone: 'accentContainer' },
  venueChanged: { icon: 'location-outline', tone: 'accentContainer' },
  joinRequested: { icon: 'person-add-outline' },
  joinApproved: APPROVAL_ICON,
  joinDeclined: REFUSAL_ICON,
  suggestionCreated: { icon: 'git-compare-outline' },
  suggestionApplied: APPROVAL_ICON,
  suggestionDeclined: REFUSAL_ICON,
  calendarRequested: { icon: 'add-circle-outline' },
  calendarApproved: APPROVAL_ICON,
  calendarDeclined: REFUSAL_ICON,
  advisorAppointed: { icon: 'shield-checkmark-outline', tone: 'success' },
  reportCreated: { icon: 'flag-outline', tone: 'danger' },
  takenDown: { icon: 'eye-off-outline', tone: 'danger' },
  termBegan: { icon: 'ribbon-outline', tone: 'success' },
  termEnded: { icon: 'ribbon-outline' },
  guardianRequested: FAMILY_ICON,
  guardianAdded: FAMILY_ICON,
  guardianConfirmed: FAMILY_ICON,
  dependentConverted: FAMILY_ICON,
  dependentDeleted: FAMILY_ICON,
  twoStepResetRequested: { icon: 'shield-outline', tone: 'danger' },
};

export function NotificationRow({ notification, age, onPress }) {
  const { type, title, body, calendarName, isRead } = notification;
  const { isCompact } = useLayout();
  const details = joinDetails(calendarName, age);

  return (
    <Touchable
      label={joinPhrases([title, !isRead && 'unread', body, details])}
      className="flex-row items-start gap-3 px-4 py-3.5"
      onPress={onPress}
    >
      {!isCompact && <IconCircle {...(TYPE_ICONS[type] ?? DEFAULT_ICON)} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant="headline" weight={isRead ? 'medium' : 'bold'} className="flex-1">
            {title}
          </Text>
          {!isRead && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-on-accent-container" />}
        </View>
        <Text variant="caption">{body}</Text>
        {Boolean(details) && (
          <Text variant="caption" color="text-muted">
            {details}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
