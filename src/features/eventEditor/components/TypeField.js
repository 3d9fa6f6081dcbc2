import { Chip, ChipScroller } from '../../../components/ui/Chip';
import { EVENT_TYPES } from '../../occurrences/eventTypes';
import { useEditorActions, useEditorState } from '../editorStore';

export function TypeChips({ value, onChange }) {
  return (
    <ChipScroller label="Event type">
      {Object.entries(EVENT_TYPES).map(([type, { label, icon }]) => (
        <Chip
          key={type}
          label={label}
          icon={type === value ? icon : `${icon}-outline`}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipScroller>
  );
}

export function TypeField() {
  const selectedType = useEditorState(({ fields }) => fields.type);
  const { changeFields } = useEditorActions();
  return <TypeChips value={selectedType} onChange={(type) => changeFields({ type })} />;
}
