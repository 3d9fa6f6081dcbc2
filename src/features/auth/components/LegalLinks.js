import { useAdapters } from '../../../adapters/context';
import { Text } from '../../../components/ui/Text';
import { useOpenUrl } from '../../../components/ui/useOpenUrl';

const LINK_STYLE = { textDecorationLine: 'underline' };

function PageLink({ path, children }) {
  const { apiUrl } = useAdapters().network;
  const openUrl = useOpenUrl();
  return (
    <Text
      role="link"
      variant="caption"
      color="text-muted"
      style={LINK_STYLE}
      onPress={() => openUrl(apiUrl + path)}
    >
      {children}
    </Text>
  );
}

export function LegalLinks({ prefix }) {
  return (
    <Text variant="caption" color="text-muted" className="text-center">
      {prefix} <PageLink path="/terms">Terms</PageLink> and{' '}
      <PageLink path="/privacy">Privacy Policy</PageLink>.
    </Text>
  );
}
