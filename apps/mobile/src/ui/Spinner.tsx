import { ActivityIndicator } from 'react-native';

export const Spinner = ({ color }: { color: string }) => (
  <ActivityIndicator aria-hidden color={color} />
);
