import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { useMembership } from '../currentUser/api';
import { ManageEventsScreen } from '../eventManagement/ManageEventsScreen';
import { ManageHoursScreen } from '../hours/ManageHoursScreen';
import { JoinRequestsScreen } from '../joinRequests/JoinRequestsScreen';
import { MembersScreen } from '../members/MembersScreen';
import { ManageSuggestionsScreen } from '../suggestions/ManageSuggestionsScreen';
import { ManageHub } from './components/ManageHub';
import { findFirstSectionName } from './sections';

// One section for each permission, so every manager has one.
const FIRST_SECTION_SCREENS = {
  requests: JoinRequestsScreen,
  suggestions: ManageSuggestionsScreen,
  events: ManageEventsScreen,
  members: MembersScreen,
  hours: ManageHoursScreen,
};

/**
 * The hub or, where ManageLayout already shows it, the user's first section. That section stays
 * mounted after a rotation to a narrow window, so its open sheet keeps what was typed.
 */
export function ManageScreen() {
  const { calendarId } = useLocalSearchParams();
  const FirstSection = FIRST_SECTION_SCREENS[findFirstSectionName(useMembership(calendarId))];
  const { isSplit } = useLayout();
  const [isSectionMounted, setIsSectionMounted] = useState(isSplit);
  if (isSplit && !isSectionMounted) setIsSectionMounted(true);

  return (
    <>
      {!isSplit && (
        <ManageHub
          calendarId={calendarId}
          onOpen={(name) => router.push(`/calendars/${calendarId}/manage/${name}`)}
        />
      )}
      {isSectionMounted && (
        <View className={isSplit ? 'flex-1' : 'hidden'}>
          <FirstSection />
        </View>
      )}
    </>
  );
}
