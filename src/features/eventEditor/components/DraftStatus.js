import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useLayout } from '../../../theme/useLayout';
import { selectIsDirty, useEditorState } from '../editorStore';

export function DraftStatus({ savedFields }) {
  const isDirty = useEditorState(selectIsDirty);
  const isSaved = useEditorState(({ fields }) => fields === savedFields);
  const savedLabel = useLayout().isCompact ? 'Draft' : 'Draft saved';
  if (!isDirty) return null;

  return (
    <View className="shrink flex-row items-center gap-1.5 pr-1.5">
      <Icon name={isSaved ? 'cloud-done-outline' : 'cloud-outline'} size={17} color="text-muted" />
      <Text variant="caption" color="text-muted" className="shrink">
        {isSaved ? savedLabel : 'Saving…'}
      </Text>
    </View>
  );
}
