import { View } from 'react-native';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatIsoTime, formatTime } from '../../../lib/dates';
import { joinDetails, joinPhrases } from '../../../lib/text';

const NO_BREAK_SPACE = '\u00A0';
const DEFAULT_ICON = { icon: 'notifications-outline' };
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
  termBegan: { icon: 'ribbon-outline', tone: 'success' },
  termEnded: { icon: 'ribbon-outline' },
  guardianRequested: { icon: 'people-outline' },
  guardianAdded: { icon: 'people-outline' },
  twoStepResetRequested: { icon: 'shield-outline', tone: 'danger' },
};

export function NotificationRow({ notification, onPress }) {
  const { type, title, body, calendarName, createdAt, isRead } = notification;
  const time = formatTime(formatIsoTime(createdAt)).replace(' ', NO_BREAK_SPACE);
  const details = joinDetails(calendarName, time);

  return (
    <Touchable
      label={joinPhrases([title, !isRead && 'unread', body, details])}
      className="flex-row items-start gap-3 px-4 py-3.5"
      onPress={onPress}
    >
      <IconCircle {...(TYPE_ICONS[type] ?? DEFAULT_ICON)} />
      <View className="flex-1 gap-0.5">
        <Text variant="headline" weight={isRead ? 'medium' : 'bold'}>
          {title}
        </Text>
        <Text variant="caption">{body}</Text>
        <Text variant="caption" color="text-muted">
          {details}
        </Text>
      </View>
      {!isRead && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-on-accent-container" />}
    </Touchable>
  );
}
