import { IconButton } from '../../components/ui/IconButton';
import { useShareLink } from './useShare';

export function ShareButton({ path }) {
  return <IconButton icon="share-outline" label="Share" onPress={useShareLink(path)} />;
}
