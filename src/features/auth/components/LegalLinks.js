import { useAdapters } from '../../../adapters/context';
import { Text } from '../../../components/ui/Text';

const LINK_STYLE = { textDecorationLine: 'underline' };

/** Returns the function that opens one of the server's pages, such as "/terms", in the browser. */
export function useOpenServerPage() {
  const { links, network } = useAdapters();
  return (path) => links.openUrl(network.apiUrl + path);
}

function PageLink({ path, children }) {
  const openServerPage = useOpenServerPage();
  return (
    <Text
      role="link"
      variant="caption"
      color="text-muted"
      style={LINK_STYLE}
      onPress={() => openServerPage(path)}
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
