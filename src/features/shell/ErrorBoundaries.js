import { ScrollView, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { CONTENT_COLUMN_CLASS, useScreenInsets } from '../../components/ui/screenInsets';
import { TopBar } from '../../components/ui/TopBar';
import { ThemeScope } from '../../theme/ThemeScope';

function ErrorScreen({ topBar, title, message, onRetry }) {
  const { bottom } = useScreenInsets();
  return (
    <ScreenFrame topBar={topBar}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
        <View className={`grow ${CONTENT_COLUMN_CLASS}`}>
          <ScreenHeader overline="Sorry" title="Something went wrong" />
          <EmptyState icon="construct" title={title} message={message}>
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
      title="This screen ran into a problem"
      message="What you’ve saved is safe."
      onRetry={retry}
    />
  );
}

/** Replaces the root layout, so it can use none of that layout's providers. */
export function RootErrorBoundary({ retry }) {
  return (
    <ThemeScope>
      <ErrorScreen
        title="Trestle ran into a problem"
        message="If it happens again, restart your device."
        onRetry={retry}
      />
    </ThemeScope>
  );
}
