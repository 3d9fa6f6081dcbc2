import { View } from 'react-native';
import { HeroCard } from '../../../components/ui/Card';
import { QuarterCircles } from '../../../components/ui/QuarterCircles';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../theme/useColors';
import { formatHours } from '../entries';

export function TotalCard({ overline, hours, children }) {
  const { accent } = useColors();
  return (
    <HeroCard>
      <QuarterCircles color={accent} corner="top" />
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
