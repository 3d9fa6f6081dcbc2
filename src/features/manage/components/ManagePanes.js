import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, View } from 'react-native';
import { useLayout } from '../../../theme/useLayout';
import { useMembership } from '../../currentUser/api';
import { TabList, TABS } from '../../tabs/TabList';
import { createSectionState, getRouteSegments, isSectionRoot } from '../sectionRoutes';
import { findFirstSectionName } from '../sections';
import { ManageHub } from './ManageHub';

const openTab = (name) => router.dismissTo(TABS[name].href);

/** Subscribes once, so that a sheet that opens later gets Android's back action first. */
function useBackAction(onBackPress) {
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}

/** The `layout` of the Manage stack, whose `state`, `navigation` and `children` it receives. */
export function ManagePanes({ calendarId, hasHubPane, state, navigation, children }) {
  const rootNavigation = useNavigation();
  const { hasRail } = useLayout();
  const firstSectionName = findFirstSectionName(useMembership(calendarId));
  const route = state.routes[state.index];
  const [selectedName = firstSectionName] = getRouteSegments(route.name);

  function leaveManage() {
    if (rootNavigation.canGoBack()) rootNavigation.goBack();
    else router.replace(`/calendars/${calendarId}`);
  }

  useBackAction(() => {
    if (!hasHubPane || !isSectionRoot(route) || !rootNavigation.isFocused()) return false;
    leaveManage();
    return true;
  });

  return (
    <View className="flex-1 flex-row bg-background">
      {hasRail && <TabList selectedName="calendars" onSelect={openTab} />}
      {hasHubPane && (
        <View className="w-[424px]">
          <ManageHub
            calendarId={calendarId}
            selectedName={selectedName}
            onOpen={(path) => navigation.reset(createSectionState(state, { calendarId, path }))}
            onBack={leaveManage}
          />
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}
