import { Stack, useLocalSearchParams } from 'expo-router';
import { DetailPaneContext } from '../../components/ui/SplitView';
import { useStackOptions } from '../../components/ui/useStackOptions';
import { useLayout } from '../../theme/useLayout';
import { useMembership } from '../currentUser/api';
import { ManageGate } from './components/ManageGate';
import { ManagePanes } from './components/ManagePanes';
import { getRouteSegments, isSectionRoot } from './sectionRoutes';
import { canManage } from './sections';

/**
 * On a wide window the hub stays beside the stack of sections. The stack stays mounted across
 * rotation, so a form keeps what was typed.
 */
export function ManageLayout() {
  const { calendarId } = useLocalSearchParams();
  const membership = useMembership(calendarId);
  const stackOptions = useStackOptions();
  const hasHubPane = useLayout().isSplit && canManage(membership);

  function getScreenOptions({ route }) {
    if (!hasHubPane) return stackOptions;
    return { ...stackOptions, animation: 'none', gestureEnabled: !isSectionRoot(route) };
  }

  function renderScreenLayout({ route, children }) {
    const [sectionName] = getRouteSegments(route.name);
    return (
      <DetailPaneContext value={hasHubPane && isSectionRoot(route)}>
        <ManageGate calendarId={calendarId} sectionName={sectionName}>
          {children}
        </ManageGate>
      </DetailPaneContext>
    );
  }

  return (
    <Stack
      layout={(props) => <ManagePanes calendarId={calendarId} hasHubPane={hasHubPane} {...props} />}
      screenOptions={getScreenOptions}
      screenLayout={renderScreenLayout}
    />
  );
}
