import { router, Stack, useLocalSearchParams, useNavigation, useSegments } from 'expo-router';
import { View } from 'react-native';
import { DetailPaneContext } from '../../components/ui/SplitView';
import { useLayout } from '../../theme/useLayout';
import { useMembership } from '../currentUser/api';
import { ManageGate } from './components/ManageGate';
import { ManageHub } from './components/ManageHub';
import { canManage } from './sections';

function HubPane({ calendarId }) {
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
        selectedName={openSectionName ?? 'requests'}
        onOpen={openSection}
        onBack={leaveManage}
      />
    </View>
  );
}

/**
 * On a wide window the hub stays beside the stack of sections. Unlike SplitView's detail, the stack
 * stays mounted across rotation, so a form keeps what was typed.
 */
export function ManageLayout() {
  const { calendarId } = useLocalSearchParams();
  const membership = useMembership(calendarId);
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
      {hasHubPane && <HubPane calendarId={calendarId} />}
      <View className="flex-1">
        <Stack
          screenOptions={{ headerShown: false, animation: hasHubPane ? 'none' : 'default' }}
          screenLayout={renderScreenLayout}
        />
      </View>
    </View>
  );
}
