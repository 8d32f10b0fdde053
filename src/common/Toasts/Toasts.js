import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useSelector} from 'react-redux';
import {size, space} from 'theme';
import {Banner} from '../Banner/Banner';

const styles = StyleSheet.create({toast: {width: '92%', maxWidth: size.page}});

const config = {
  success: ({text1}) =>
    text1 ? (
      <Banner
        tone="positive"
        icon="check-circle-outline"
        text={text1}
        style={styles.toast}
      />
    ) : null,
  error: ({text1}) => (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      text={text1}
      style={styles.toast}
    />
  ),
};

// Android can mount the screens anew over the same store, which still holds its last toast.
const shown = new WeakSet();

/** Shows each `toastShown` action. */
export const Toasts = () => {
  const toast = useSelector(state => state.app.toast);
  const {top} = useSafeAreaInsets();
  useEffect(() => {
    if (toast && !shown.has(toast)) {
      shown.add(toast);
      Toast.show({
        type: toast.type,
        text1: toast.text,
        visibilityTime: toast.type === 'error' ? 6000 : 2500,
      });
      AccessibilityInfo.announceForAccessibility(toast.text);
    }
  }, [toast]);
  // A toast lies over the header, whose buttons must still answer.
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast config={config} topOffset={top + space.sm} />
    </View>
  );
};
