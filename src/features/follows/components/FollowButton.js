import { useAdapters } from '../../../adapters/context';
import { Button } from '../../../components/ui/Button';
import { useFollowedCalendarIds, useSetFollow } from '../api';

export function FollowButton({ calendar, followedTone = 'muted' }) {
  const { haptics } = useAdapters();
  const setFollow = useSetFollow();
  const isFollowed = useFollowedCalendarIds()?.includes(calendar.id) ?? false;
  const label = isFollowed ? 'Following' : 'Follow';

  function toggleFollow() {
    haptics.playSelection();
    setFollow.mutate({ calendarId: calendar.id, isFollowed: !isFollowed });
  }

  return (
    <Button
      size="small"
      label={label}
      accessibilityLabel={`${label} ${calendar.name}`}
      icon={isFollowed ? undefined : 'add'}
      tone={isFollowed ? followedTone : 'accent'}
      onPress={toggleFollow}
    />
  );
}
