import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {ROUTE} from 'navigation/routes';
import {Blocked} from './Blocked';
import {useCameraAccess} from './useCameraAccess';
import {Viewfinder} from './Viewfinder';

export const Scanner = ({navigation}) => {
  const focused = useIsFocused();
  const foreground = useSelector(state => state.app.foreground);
  const visible = focused && foreground;
  const access = useCameraAccess(visible);

  // A scan that a purchase let through waits for the Paywall to close.
  const scanId = useSelector(state => state.scan?.id);
  const shownId = useRef();
  useEffect(() => {
    if (focused && scanId && scanId !== shownId.current) {
      shownId.current = scanId;
      navigation.navigate(ROUTE.scanResult);
    }
  }, [focused, navigation, scanId]);

  return access.blocked ? (
    <Blocked reason={access.blocked} onRetry={access.retry} />
  ) : (
    <Viewfinder visible={visible} access={access} />
  );
};
