import { RowGroup } from './Card';
import { ChoiceRow } from './ChoiceRow';
import { Sheet } from './Sheet';

/** Picks one of `options`, each `{ value, label, description? }`, and closes. */
export function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <RowGroup role="radiogroup">
        {options.map((option) => (
          <ChoiceRow
            key={option.label}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
