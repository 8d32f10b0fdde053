import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectOpening} from 'store/alerts/selectors';
import {tappedAlertOpened} from 'store/alerts/slice';
import {selectPrompt} from 'store/premium/selectors';
import {ROUTE} from './routes';

/** Opens the screens that the store asks for. Call it from the stack's first screen. */
export const useRequestedScreens = navigation => {
  const dispatch = useDispatch();
  const prompt = useSelector(selectPrompt);
  const alertId = useSelector(selectOpening);
  useEffect(() => {
    if (prompt) {
      navigation.navigate(ROUTE.paywall);
    }
  }, [navigation, prompt]);
  useEffect(() => {
    if (alertId) {
      // On top of whatever is open, so that an unsaved scan or alert is not lost.
      navigation.navigate(ROUTE.alertEditor, {alertId});
      dispatch(tappedAlertOpened());
    }
  }, [alertId, dispatch, navigation]);
};
