import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

/** A whole screen, with a way back, for a query that has no data. */
export function QueryFallbackScreen(props) {
  return (
    <Screen topBar={<TopBar />}>
      <QueryFallback {...props} />
    </Screen>
  );
}
