import { useState } from 'react';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { useLayout } from '../../../theme/useLayout';
import { EVENT_TYPES } from '../../occurrences/eventTypes';
import { useEditorActions, useEditorState } from '../editorStore';

function TypeChip({ type, isSelected, onPress }) {
  const { isCompact } = useLayout();
  const { label, icon } = EVENT_TYPES[type];
  const iconName = isSelected ? icon : `${icon}-outline`;
  return (
    <Chip
      label={label}
      icon={isCompact ? undefined : iconName}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

export function TypeField() {
  const selectedType = useEditorState(({ fields }) => fields.type);
  const { changeFields } = useEditorActions();
  // The type that the form opens with comes first, where it is never scrolled out of view.
  const [types] = useState(() => [...new Set([selectedType, ...Object.keys(EVENT_TYPES)])]);

  return (
    <ChipRow label="Event type">
      {types.map((type) => (
        <TypeChip
          key={type}
          type={type}
          isSelected={type === selectedType}
          onPress={() => changeFields({ type })}
        />
      ))}
    </ChipRow>
  );
}
