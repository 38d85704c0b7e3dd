export { Text as BareText, View as Box } from 'react-native';
