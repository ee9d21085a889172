import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

/** Navigation with the stack's own moves: `push`, `replace` and `popTo`. */
export function useStack(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}
