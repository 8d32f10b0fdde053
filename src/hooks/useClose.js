import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import {useCallback} from 'react';

/** Removes this very screen from the stack, even while another one lies on top of it. */
export const useClose = () => {
  const navigation = useNavigation();
  const {key} = useRoute();
  return useCallback(
    () =>
      navigation.dispatch({
        ...StackActions.pop(),
        source: key,
        target: navigation.getState().key,
      }),
    [navigation, key],
  );
};
