import { Chip, ChipGroup, ChipScroller } from '../../../components/ui/Chip';
import { useLayout } from '../../../theme/useLayout';
import { EVENT_TYPES } from '../../occurrences/eventTypes';
import { useEditorActions, useEditorState } from '../editorStore';

export function TypeChips({ value, onChange }) {
  // In the compact layout a scrolling row can end between two chips, and so look complete.
  const Container = useLayout().isCompact ? ChipGroup : ChipScroller;
  return (
    <Container label="Event type">
      {Object.entries(EVENT_TYPES).map(([type, { label, icon }]) => (
        <Chip
          key={type}
          label={label}
          icon={type === value ? icon : `${icon}-outline`}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </Container>
  );
}

export function TypeField() {
  const selectedType = useEditorState(({ fields }) => fields.type);
  const { changeFields } = useEditorActions();
  return <TypeChips value={selectedType} onChange={(type) => changeFields({ type })} />;
}
