import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';

/** The frame of the sign-in and account screens: a way back, a heading and one explanation. */
export function FormScreen({ overline, title, description, onBack, children, ...screenProps }) {
  return (
    <Screen topBar={<TopBar onBack={onBack} />} {...screenProps}>
      <ScreenHeader overline={overline} title={title} />
      {Boolean(description) && (
        <Text color="text-muted" className="px-1 pb-2">
          {description}
        </Text>
      )}
      {children}
    </Screen>
  );
}
