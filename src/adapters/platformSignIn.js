import * as AppleAuthentication from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform, useColorScheme } from 'react-native';

const BUTTON_HEIGHT = 52;
const { googleWebClientId, googleIosClientId } = Constants.expoConfig?.extra ?? {};
const isIos = Platform.OS === 'ios';
const hasGoogleClient = Boolean(googleWebClientId && (!isIos || googleIosClientId));

async function requestAppleIdentity() {
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    // Apple sends the name with the first authorization only.
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { idToken: identityToken, nonce, authorizationCode, displayName };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleIdentity() {
  // The module throws on import in a build without its native code.
  const { GoogleSignin } = require('@react-native-google-signin/google-signin');
  GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
  await GoogleSignin.hasPlayServices();
  const { type, data } = await GoogleSignin.signIn();
  if (type !== 'success') return null;

  // Otherwise the next person on this device would get the same account without being asked.
  await GoogleSignin.signOut();
  return { idToken: data.idToken, displayName: data.user.name ?? '' };
}

function AppleButton({ onPress }) {
  const { WHITE, WHITE_OUTLINE } = AppleAuthentication.AppleAuthenticationButtonStyle;
  // Apple's guidelines reserve the outline for light backgrounds.
  const buttonStyle = useColorScheme() === 'dark' ? WHITE : WHITE_OUTLINE;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={buttonStyle}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  );
}

export const platformSignIn = {
  providers: [isIos && 'apple', hasGoogleClient && 'google'].filter(Boolean),
  /** Resolves to `{ idToken, displayName, nonce?, authorizationCode? }`, or null if cancelled. */
  requestIdentity: (provider) =>
    provider === 'apple' ? requestAppleIdentity() : requestGoogleIdentity(),
  AppleButton,
};
