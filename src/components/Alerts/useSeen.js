import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {alertsSeen} from 'store/alerts/slice';

/** Marks triggered alerts as seen, but only while the user can really see this screen. */
export const useSeen = ids => {
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const foreground = useSelector(state => state.app.foreground);
  useEffect(() => {
    if (focused && foreground && ids.length > 0) {
      dispatch(alertsSeen(ids));
    }
  }, [dispatch, focused, foreground, ids]);
};
