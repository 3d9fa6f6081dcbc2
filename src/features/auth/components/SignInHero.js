import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import { Logo } from '../../../components/ui/Logo';
import { QuarterCircles } from '../../../components/ui/QuarterCircles';
import { CONTENT_COLUMN_CLASS, useScreenInsets } from '../../../components/ui/screenInsets';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../theme/useColors';
import { useLayout } from '../../../theme/useLayout';

// In a shorter window, the full hero would push "Continue as guest" out of view.
const FULL_HERO_MIN_HEIGHT = 720;

function HeroContent({ isCondensed = false }) {
  const variant = isCondensed ? 'title' : 'display';
  return (
    <>
      <QuarterCircles color={useColors().accent} corner="top" />
      <View className={`grow justify-between gap-5 ${CONTENT_COLUMN_CLASS}`}>
        <View className="flex-row items-center gap-3">
          <Logo />
          <Text variant="title" color="on-hero">
            Trestle
          </Text>
        </View>
        <View>
          <Text role="heading" aria-level={1} variant={variant} color="on-hero">
            Every chapter event.
          </Text>
          <Text variant={variant} weight="light" color="on-hero">
            One calendar.
          </Text>
          {!isCondensed && (
            <Text color="on-hero-muted" className="pt-2.5">
              For members, families and the advisors who keep it all running.
            </Text>
          )}
        </View>
      </View>
    </>
  );
}

/** Sits above the sign-in buttons, beneath the status bar. */
export function SignInHero() {
  const { top } = useScreenInsets();
  const { height } = useWindowDimensions();
  const isCondensed = useLayout().isCompact || height < FULL_HERO_MIN_HEIGHT;
  const isFocused = useIsFocused();

  return (
    <View
      className={`grow-[100] overflow-hidden rounded-b-[36px] bg-hero px-2 ${isCondensed ? 'mb-4 pb-6' : 'mb-6 pb-8'}`}
      style={{ paddingTop: isCondensed ? top : top + 16 }}
    >
      {isFocused && <StatusBar style="light" />}
      <HeroContent isCondensed={isCondensed} />
    </View>
  );
}

/** Sits beside the sign-in buttons in a wide window. */
export function SignInSidePanel() {
  const { top, bottom } = useScreenInsets();
  return (
    <View
      className="ml-4 flex-1 overflow-hidden rounded-[36px] bg-hero px-6 py-10"
      style={{ marginTop: top, marginBottom: bottom }}
    >
      <HeroContent />
    </View>
  );
}
