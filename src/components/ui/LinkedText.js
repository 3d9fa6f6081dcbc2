import { tokenize } from 'linkifyjs';
import { Text } from './Text';
import { useOpenUrl } from './useOpenUrl';

// Other schemes would let an event's author trigger actions in any installed app.
const ALLOWED_URL = /^(https?|mailto):/i;

/** Body text in which web and email addresses can be tapped. */
export function LinkedText({ text, ...props }) {
  const openUrl = useOpenUrl();

  return (
    <Text selectable {...props}>
      {tokenize(text).map((token, index) => {
        const url = token.toHref('https');
        if (!token.isLink || !ALLOWED_URL.test(url)) return token.toString();
        return (
          <Text
            key={index}
            role="link"
            weight="bold"
            color={props.color}
            className="underline"
            onPress={() => openUrl(url)}
          >
            {token.toString()}
          </Text>
        );
      })}
    </Text>
  );
}
