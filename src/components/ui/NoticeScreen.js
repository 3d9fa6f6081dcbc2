import { Button } from './Button';
import { EmptyStateScreen } from './EmptyStateScreen';

export function NoticeScreen({ actionLabel, onAction, ...notice }) {
  return (
    <EmptyStateScreen {...notice}>
      <Button label={actionLabel} className="min-w-[180px]" onPress={() => onAction()} />
    </EmptyStateScreen>
  );
}
