import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';
import { AccountBoundary, useSessionState } from '../../api/SessionProvider';
import { BottomOverlayContext } from '../../components/ui/screenInsets';
import { SetTabGuardContext } from '../../components/ui/useTabLeaveGuard';
import { useLayout } from '../../theme/useLayout';
import { TAB_BAR_HEIGHT, TabList, TABS } from '../tabs/TabList';

/** `guard` is set while the current tab has unsaved changes. */
function TabBar({ state, navigation, guard }) {
  const selectedName = state.routes[state.index].name;

  async function selectTab(name) {
    if (guard && name !== selectedName && !(await guard.confirmLeave())) return;
    const target = state.routes.find((route) => route.name === name).key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return <TabList selectedName={selectedName} onSelect={selectTab} />;
}

function TabScreenLayout({ children }) {
  const { hasRail } = useLayout();
  return (
    <BottomOverlayContext value={hasRail ? 0 : TAB_BAR_HEIGHT}>
      <AccountBoundary>{children}</AccountBoundary>
    </BottomOverlayContext>
  );
}

export function TabsLayout() {
  const hasEntered = useSessionState((state) => state.hasEntered);
  const { hasRail } = useLayout();
  const [guard, setGuard] = useState(null);
  if (!hasEntered) return <Redirect href="/sign-in" />;

  return (
    <SetTabGuardContext value={setGuard}>
      <Tabs
        tabBar={(props) => <TabBar {...props} guard={guard} />}
        screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
        screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
      >
        {Object.keys(TABS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </SetTabGuardContext>
  );
}
