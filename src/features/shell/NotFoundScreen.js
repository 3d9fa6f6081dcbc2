import { router } from 'expo-router';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title="That link leads nowhere"
        message="It may be mistyped or out of date."
      >
        <Button label="Go to Feed" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
