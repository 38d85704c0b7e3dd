import * as Apple from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform, useColorScheme } from 'react-native';

export const hasAppleSignIn = Platform.OS === 'ios';

export const bundleId = hasAppleSignIn ? Constants.expoConfig?.ios?.bundleIdentifier : undefined;

interface AppleProof {
  idToken: string;
  rawNonce: string;
  authorizationCode: string;
}

/** Null when the member closes Apple's sheet. Apple gets the nonce's hash, Firebase the nonce. */
export async function askApple(): Promise<AppleProof | null> {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken || !authorizationCode) throw new Error('Apple gave no token');
    return { idToken: identityToken, rawNonce, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** The App Store requires Apple's own button. */
export function AppleButton({ onPress }: { onPress: () => void }) {
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      testID="apple-sign-in"
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useColorScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={26}
      style={{ height: 52 }}
      onPress={onPress}
    />
  );
}
