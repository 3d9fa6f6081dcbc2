import { View } from 'react-native';
import { HeroCard } from '../../../components/ui/Card';
import { QuarterCircles } from '../../../components/ui/QuarterCircles';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../theme/useColors';
import { formatHours } from '../entries';

export function TotalCard({ overline, hours, children }) {
  const colors = useColors();
  return (
    <HeroCard>
      <View className="absolute right-0 top-0 h-36 w-36">
        <QuarterCircles color={colors['on-hero-muted']} corner="top" />
      </View>
      <View accessible className="gap-1">
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <Text variant="display" color="on-hero">
          {formatHours(hours)}
        </Text>
      </View>
      {children}
    </HeroCard>
  );
}
