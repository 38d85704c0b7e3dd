export const hasAppleSignIn = false;
export const askApple = async () => null;
export const AppleButton = () => null;
