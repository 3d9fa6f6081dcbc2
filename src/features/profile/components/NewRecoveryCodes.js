import { View } from 'react-native';
import { useAdapters } from '../../../adapters/context';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { FormScreen } from '../../../components/ui/FormScreen';
import { Text } from '../../../components/ui/Text';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useUnsavedChangesGuard } from '../../../components/ui/useUnsavedChangesGuard';
import { navigateBack } from '../../../lib/navigation';
import { useLayout } from '../../../theme/useLayout';
import { useShareText } from '../../sharing/useShare';

const LEAVE_CONFIRMATION = {
  title: 'Have you saved your codes?',
  message: 'We can’t show them again after you leave.',
  confirmLabel: 'Yes, they’re saved',
  cancelLabel: 'Not yet',
};

const formatRecoveryCode = (code) => `${code.slice(0, 5)}-${code.slice(5)}`;

/** The one showing of a new set of recovery codes. */
export function NewRecoveryCodes({ recoveryCodes }) {
  const { sharing } = useAdapters();
  const { isCompact } = useLayout();
  const shareText = useShareText();
  const { reportSuccess } = useFeedback();
  const disableGuard = useUnsavedChangesGuard(true, LEAVE_CONFIRMATION);
  const codes = recoveryCodes.map(formatRecoveryCode);
  const text = ['Trestle recovery codes', ...codes].join('\n');

  async function copyCodes() {
    await sharing.copyText(text);
    reportSuccess('Codes copied');
  }

  function leaveScreen() {
    disableGuard();
    navigateBack();
  }

  return (
    <FormScreen
      overline="Two-step sign-in"
      title="Save these codes"
      description="Each one signs you in once if you don’t have your phone. This is the only time we can show them."
    >
      <Card>
        <View className="-m-1 flex-row flex-wrap">
          {codes.map((code) => (
            <View key={code} className={isCompact ? 'w-full p-1' : 'w-1/2 p-1'}>
              <View className="grow rounded-field bg-background py-3">
                <Text
                  selectable
                  weight="bold"
                  className="text-center"
                  accessibilityHint={[...code].join(' ')}
                >
                  {code}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Copy"
          icon="copy-outline"
          tone="surface"
          className="min-w-[45%] grow"
          onPress={copyCodes}
        />
        <Button
          label="Share"
          icon="share-outline"
          tone="surface"
          className="min-w-[45%] grow"
          onPress={() => shareText(text)}
        />
      </View>
      <Button label="I’ve saved them" onPress={leaveScreen} />
    </FormScreen>
  );
}
