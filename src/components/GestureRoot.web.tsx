// Nothing is swiped in a browser.
export { View as GestureRoot } from 'react-native';
