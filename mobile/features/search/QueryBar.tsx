import { View } from 'react-native';
import { QueryChips } from './QueryChips';
import { SearchBar } from './SearchBar';

/** Every control of the query but its order, for a screen that has no list. */
export function QueryBar() {
  return (
    <View>
      <SearchBar />
      <QueryChips />
    </View>
  );
}
