import { ScrollView, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useScreenInsets } from '../../components/ui/screenInsets';
import { TopBar } from '../../components/ui/TopBar';
import { ThemeScope } from '../../theme/ThemeScope';

function ErrorScreen({ topBar, message, onRetry }) {
  const { bottom } = useScreenInsets();
  return (
    <ScreenFrame topBar={topBar}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
        <View className="grow px-4">
          <EmptyState icon="construct" title="Something went wrong" message={message}>
            <Button label="Try again" icon="refresh" onPress={onRetry} />
          </EmptyState>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

/** Replaces one screen that failed to render. The rest of the app keeps running. */
export function ScreenErrorBoundary({ retry }) {
  return (
    <ErrorScreen
      topBar={<TopBar />}
      message="This screen ran into a problem. What you’ve saved is safe."
      onRetry={retry}
    />
  );
}

/** Replaces the root layout, so it can use none of that layout's providers. */
export function RootErrorBoundary({ retry }) {
  return (
    <ThemeScope>
      <ErrorScreen
        message="Trestle ran into a problem. If it happens again, restart your device."
        onRetry={retry}
      />
    </ThemeScope>
  );
}
