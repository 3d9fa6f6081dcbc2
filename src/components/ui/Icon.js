import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../theme/useColors';

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
