import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';

export function NoticeScreen({ actionLabel, onAction, ...notice }) {
  return (
    <Screen topBar={<TopBar />}>
      <EmptyState {...notice}>
        <Button label={actionLabel} className="min-w-[180px]" onPress={() => onAction()} />
      </EmptyState>
    </Screen>
  );
}
