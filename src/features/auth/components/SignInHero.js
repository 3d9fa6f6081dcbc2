import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { Logo } from '../../../components/ui/Logo';
import { QuarterCircles } from '../../../components/ui/QuarterCircles';
import { CONTENT_COLUMN_CLASS, useScreenInsets } from '../../../components/ui/screenInsets';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../theme/useColors';

export function SignInHero() {
  const { top } = useScreenInsets();
  const { accent } = useColors();
  const isFocused = useIsFocused();

  return (
    <View
      className="mb-6 grow-[100] overflow-hidden rounded-b-[36px] bg-hero px-2 pb-8"
      style={{ paddingTop: top + 16 }}
    >
      {isFocused && <StatusBar style="light" />}
      <QuarterCircles color={accent} corner="top" />
      <View className={`grow justify-between gap-10 ${CONTENT_COLUMN_CLASS}`}>
        <View className="flex-row items-center gap-3">
          <Logo />
          <Text variant="title" color="on-hero">
            Trestle
          </Text>
        </View>
        <View>
          <Text role="heading" aria-level={1} variant="display" color="on-hero">
            Every chapter event.
          </Text>
          <Text variant="display" weight="light" color="on-hero">
            One calendar.
          </Text>
          <Text color="on-hero-muted" className="pt-2.5">
            For members, families and the advisors who keep it all running.
          </Text>
        </View>
      </View>
    </View>
  );
}
