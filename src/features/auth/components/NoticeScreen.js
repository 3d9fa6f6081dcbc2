import { Button } from '../../../components/ui/Button';
import { EmptyStateScreen } from '../../../components/ui/EmptyStateScreen';

export function NoticeScreen({ actionLabel, onAction, ...notice }) {
  return (
    <EmptyStateScreen {...notice}>
      <Button label={actionLabel} className="min-w-[180px]" onPress={() => onAction()} />
    </EmptyStateScreen>
  );
}
