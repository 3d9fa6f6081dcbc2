import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { formatDate } from '../../../lib/dates';
import { getFirstName } from '../../../lib/text';
import { useToday } from '../../../lib/useNow';
import { useProfile } from '../../currentUser/api';
import { InboxButton } from '../../notifications/components/InboxButton';

export function FeedHeader({ greeting, subtitle, actions }) {
  const { data: profile } = useProfile();
  const today = useToday();
  const title = profile ? `${greeting}, ${getFirstName(profile.displayName)}` : greeting;

  return (
    <ScreenHeader
      overline={formatDate(today, 'EEEE, MMMM d')}
      title={title}
      subtitle={subtitle}
      actions={
        <>
          {actions}
          <InboxButton />
        </>
      }
    />
  );
}
