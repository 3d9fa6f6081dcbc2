import { Platform, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Logo } from '../../components/ui/Logo';
import { useScreenInsets } from '../../components/ui/screenInsets';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

export const TAB_BAR_HEIGHT = 64;

// iOS has no trait for "tablist". Within a "tabbar", VoiceOver speaks each child as a tab.
const TAB_LIST_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export const TABS = {
  index: { label: 'Feed', icon: 'home', href: '/' },
  month: { label: 'Month', icon: 'calendar', href: '/month' },
  calendars: { label: 'Calendars', icon: 'compass', href: '/calendars' },
  bookmarks: { label: 'Bookmarks', icon: 'bookmark', href: '/bookmarks' },
  profile: { label: 'Profile', icon: 'person', href: '/profile' },
};

function Tab({ label, icon, isSelected, className, onPress }) {
  const color = isSelected ? 'on-accent' : 'text';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className={`items-center justify-center ${isSelected ? 'bg-accent' : 'bg-transparent'} ${className}`}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

function Rail({ children }) {
  const { top, left } = useScreenInsets();
  return (
    <View
      className="items-center gap-5 bg-background pb-4"
      style={{ paddingTop: top, paddingLeft: left + 12 }}
    >
      <Logo />
      <View {...TAB_LIST_PROPS} className="shrink rounded-[32px] bg-surface p-1.5">
        {children}
      </View>
    </View>
  );
}

function FloatingBar({ children }) {
  const { bottom } = useScreenInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-4"
      style={{ bottom }}
    >
      <View
        {...TAB_LIST_PROPS}
        className="w-full max-w-[440px] flex-row rounded-full bg-surface-floating p-1.5"
        style={{ ...FLOATING_SHADOW, height: TAB_BAR_HEIGHT }}
      >
        {children}
      </View>
    </View>
  );
}

/** The app's tabs: a rail on a tablet, and otherwise a floating bar. Names are keys of TABS. */
export function TabList({ selectedName, onSelect }) {
  const { hasRail, isCompact } = useLayout();
  // With equal widths, the longest label would overflow its pill.
  const barTabClass = isCompact
    ? 'min-w-[44px] grow rounded-card'
    : 'min-w-[60px] grow rounded-hero';
  const Container = hasRail ? Rail : FloatingBar;

  return (
    <Container>
      {Object.entries(TABS).map(([name, { label, icon }]) => (
        <Tab
          key={name}
          label={label}
          icon={icon}
          isSelected={name === selectedName}
          className={hasRail ? 'h-16 w-[74px] shrink rounded-hero' : barTabClass}
          onPress={() => onSelect(name)}
        />
      ))}
    </Container>
  );
}
