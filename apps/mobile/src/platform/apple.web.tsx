export const hasAppleSignIn = false;
export const bundleId = undefined;
export const askApple = async () => null;
export const AppleButton = () => null;
