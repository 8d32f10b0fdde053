import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectPrompt} from 'store/premium/selectors';
import {ROUTE} from './routes';

/** Opens the screens that the store asks for. Call it from the stack's first screen. */
export const useRequestedScreens = navigation => {
  const prompt = useSelector(selectPrompt);
  useEffect(() => {
    if (prompt) {
      navigation.navigate(ROUTE.paywall);
    }
  }, [navigation, prompt]);
};
