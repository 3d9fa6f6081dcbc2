import { useLayout } from '../../theme/useLayout';
import { ChipGroup, ChipScroller } from './Chip';

/** A form's choices on one line. In the compact layout they wrap, so that none is overlooked. */
export function ChipRow(props) {
  return useLayout().isCompact ? <ChipGroup {...props} /> : <ChipScroller {...props} />;
}
