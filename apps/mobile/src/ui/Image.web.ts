// A browser caches and decodes pictures itself, so expo-image would only slow the launch.
export { Image } from 'react-native';
