import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { EVENT_TYPES } from '../../occurrences/eventTypes';
import { useEditorActions, useEditorState } from '../editorStore';

export function TypeChips({ value, onChange }) {
  return (
    <ChipRow label="Event type">
      {Object.entries(EVENT_TYPES).map(([type, { label, icon }]) => (
        <Chip
          key={type}
          label={label}
          icon={type === value ? icon : `${icon}-outline`}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}

export function TypeField() {
  const selectedType = useEditorState(({ fields }) => fields.type);
  const { changeFields } = useEditorActions();
  return <TypeChips value={selectedType} onChange={(type) => changeFields({ type })} />;
}
