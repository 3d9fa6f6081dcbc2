import Constants from 'expo-constants';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/context';
import { HeroCard, RowGroup } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useOpenUrl } from '../../components/ui/useOpenUrl';

const SERVER_PAGES = [
  { title: 'Contact support', icon: 'help-buoy-outline', path: '/support' },
  { title: 'Terms of Use', icon: 'document-text-outline', path: '/terms' },
  { title: 'Privacy Policy', icon: 'shield-checkmark-outline', path: '/privacy' },
];

const CREDITS = [
  {
    title: 'Places and ZIP codes',
    subtitle: 'GeoNames (CC BY 4.0)',
    url: 'https://www.geonames.org',
  },
  {
    title: 'Time zone boundaries',
    subtitle: '© OpenStreetMap contributors (ODbL)',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Typeface',
    subtitle: 'Manrope (SIL Open Font License)',
    url: 'https://fonts.google.com/specimen/Manrope',
  },
  { title: 'Icons', subtitle: 'Ionicons (MIT License)', url: 'https://ionic.io/ionicons' },
];

function LinkRow({ url, ...props }) {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-outline" size={18} />}
      onPress={() => openUrl(url)}
      {...props}
    />
  );
}

function AppCard() {
  return (
    <HeroCard>
      <View accessible className="flex-row items-center gap-3">
        <Logo size={56} />
        <View className="flex-1">
          <Text variant="title" color="on-hero">
            Trestle
          </Text>
          <Text variant="caption" color="on-hero-muted">
            Version {Constants.expoConfig.version}
          </Text>
        </View>
      </View>
      <Text color="on-hero">Your chapter’s events, members and offices in one place.</Text>
      <Text variant="caption" color="on-hero-muted">
        Trestle is independent. It isn’t run or endorsed by DeMolay, Job’s Daughters or Rainbow for
        Girls.
      </Text>
    </HeroCard>
  );
}

export function AboutScreen() {
  const { apiUrl } = useAdapters().network;
  return (
    <Screen topBar={<TopBar />}>
      <ScreenHeader overline="Help and legal" title="About" />
      <AppCard />
      <RowGroup>
        {SERVER_PAGES.map(({ path, ...page }) => (
          <LinkRow key={path} url={apiUrl + path} {...page} />
        ))}
      </RowGroup>
      <Section title="Credits">
        <RowGroup>
          {CREDITS.map((credit) => (
            <LinkRow key={credit.url} {...credit} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
