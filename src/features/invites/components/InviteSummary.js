import { View } from 'react-native';
import { HeroCard, RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { QuarterCircles } from '../../../components/ui/QuarterCircles';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../theme/useColors';
import { CalendarAvatar } from '../../calendars/components/CalendarAvatar';
import { describeCalendar } from '../../calendars/organizations';

/** The calendar that an invite is for, and what joining it adds. */
export function InviteSummary({ calendar }) {
  const colors = useColors();
  return (
    <>
      <HeroCard>
        <QuarterCircles color={colors['on-hero-muted']} corner="top" />
        <CalendarAvatar calendar={calendar} tone="accent" />
        <View className="pt-6">
          <Text variant="display" color="on-hero">
            {calendar.name}
          </Text>
          <Text variant="caption" color="on-hero-muted">
            {describeCalendar(calendar)}
          </Text>
        </View>
      </HeroCard>
      <Section title="As a member">
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title="See every event"
            subtitle="Members-only ones too"
          />
          <ListRow
            icon="people-outline"
            title="Know who’s going"
            subtitle="Names on every RSVP list"
          />
          <ListRow
            icon="ribbon-outline"
            title="Take part"
            subtitle="Hold an office and earn service hours"
          />
        </RowGroup>
      </Section>
    </>
  );
}
