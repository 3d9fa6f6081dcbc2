import { IconButton } from '../../../components/ui/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SearchField } from '../../../components/ui/SearchField';
import { useHardwareBack } from '../../../components/ui/useHardwareBack';

/** Shorter than the greeting, so that results fit above the keyboard. `onClose` must be stable. */
export function SearchHeader({ search, onChangeSearch, onClose }) {
  useHardwareBack(onClose);

  return (
    <>
      <ScreenHeader
        title="Search"
        actions={<IconButton icon="close" label="Close search" onPress={onClose} />}
      />
      <SearchField
        autoFocus
        label="Search events"
        placeholder="Event, place or chapter"
        value={search}
        onChangeText={onChangeSearch}
      />
    </>
  );
}
