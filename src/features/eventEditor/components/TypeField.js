import { Chip, ChipScroller } from '../../../components/ui/Chip';
import { EVENT_TYPES } from '../../occurrences/eventTypes';
import { useChangeFields, useEditorState } from '../editorStore';

export function TypeField() {
  const selectedType = useEditorState(({ fields }) => fields.type);
  const changeFields = useChangeFields();

  return (
    <ChipScroller label="Event type">
      {Object.entries(EVENT_TYPES).map(([type, { label, icon }]) => (
        <Chip
          key={type}
          label={label}
          icon={type === selectedType ? icon : `${icon}-outline`}
          isSelected={type === selectedType}
          onPress={() => changeFields({ type })}
        />
      ))}
    </ChipScroller>
  );
}
