import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

export function IconButton({ icon, tone = 'surface', ...props }) {
  return (
    <Touchable className="rounded-full" {...props}>
      <IconCircle icon={icon} tone={tone} />
    </Touchable>
  );
}
