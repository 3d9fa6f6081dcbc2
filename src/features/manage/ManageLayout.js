import { router, Stack, useLocalSearchParams, useNavigation, useSegments } from 'expo-router';
import { View } from 'react-native';
import { DetailPaneContext } from '../../components/ui/SplitView';
import { useStackOptions } from '../../components/ui/useStackOptions';
import { useLayout } from '../../theme/useLayout';
import { useMembership } from '../currentUser/api';
import { ManageGate } from './components/ManageGate';
import { ManageHub } from './components/ManageHub';
import { canManage, findFirstSectionName } from './sections';

function HubPane({ calendarId, membership }) {
  const rootNavigation = useNavigation();
  const segments = useSegments();
  const [openSectionName] = segments.slice(segments.indexOf('manage') + 1);

  function openSection(name) {
    if (name === openSectionName) return;
    const path = `/calendars/${calendarId}/manage/${name}`;
    if (openSectionName) router.replace(path);
    else router.push(path);
  }

  function leaveManage() {
    if (rootNavigation.canGoBack()) rootNavigation.goBack();
    else router.replace(`/calendars/${calendarId}`);
  }

  return (
    <View className="w-[424px]">
      <ManageHub
        calendarId={calendarId}
        selectedName={openSectionName ?? findFirstSectionName(membership)}
        onOpen={openSection}
        onBack={leaveManage}
      />
    </View>
  );
}

/**
 * On a wide window the hub stays beside the stack of sections. The stack stays mounted across
 * rotation, so a form keeps what was typed.
 */
export function ManageLayout() {
  const { calendarId } = useLocalSearchParams();
  const membership = useMembership(calendarId);
  const stackOptions = useStackOptions();
  const hasHubPane = useLayout().isSplit && canManage(membership);

  function renderScreenLayout({ route, children }) {
    const [sectionName, childName] = route.name.split('/').filter((name) => name !== 'index');
    return (
      <DetailPaneContext value={hasHubPane && !childName}>
        <ManageGate calendarId={calendarId} sectionName={sectionName}>
          {children}
        </ManageGate>
      </DetailPaneContext>
    );
  }

  return (
    <View className="flex-1 flex-row bg-background">
      {hasHubPane && <HubPane calendarId={calendarId} membership={membership} />}
      <View className="flex-1">
        <Stack
          screenOptions={hasHubPane ? { ...stackOptions, animation: 'none' } : stackOptions}
          screenLayout={renderScreenLayout}
        />
      </View>
    </View>
  );
}
