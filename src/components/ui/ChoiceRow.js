import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function ChoiceIndicator({ isSelected }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} />
  ) : (
    <Icon name="ellipse-outline" size={26} color="input-outline" />
  );
}

/** Pass `role="checkbox"` where several rows can be selected. */
export function ChoiceRow({ isSelected, role = 'radio', ...props }) {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={<ChoiceIndicator isSelected={isSelected} />}
      {...props}
    />
  );
}
