import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Text } from './Text';
import { TopBar } from './TopBar';
import { useHardwareBack } from './useHardwareBack';

/** The frame of the sign-in and account screens: a way back, a heading and one explanation. */
export function FormScreen({ overline, title, description, onBack, children, ...screenProps }) {
  useHardwareBack(onBack);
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
