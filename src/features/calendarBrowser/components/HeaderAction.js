import { router } from 'expo-router';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { useLayout } from '../../../theme/useLayout';

/** A button that opens `path`, and shrinks to its icon where the header is narrow. */
export function HeaderAction({ label, icon, path }) {
  const buttonProps = { label, icon, tone: 'surface', onPress: () => router.push(path) };
  return useLayout().isCompact ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button size="small" {...buttonProps} />
  );
}
