// In a browser only a sheet needs the gesture library, and it has a root of its own.
export { Pressable as GesturePressable, View as GestureRoot } from 'react-native';
