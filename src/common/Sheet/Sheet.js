import {useIsFocused} from '@react-navigation/native';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import strings from 'localization';
import {IconButton} from '../Button/Button';
import {Heading} from '../Text/Text';
import {useStyles} from './styles';

/**
 * A bottom sheet, shown while it is mounted. A `tall` one holds a list that scrolls itself.
 * For a further step change its content: iOS cannot close two stacked sheets at once.
 */
export const Sheet = ({title, onClose, tall, children}) => {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  // It would lie over the screen that a notification or a widget opens.
  if (!useIsFocused()) {
    return null;
  }
  // The tap that puts the keyboard away must not lose what was typed.
  const onOutside = () =>
    Keyboard.isVisible() ? Keyboard.dismiss() : onClose();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, {paddingTop: top}]}>
        <Pressable
          testID="scrim"
          accessible={false}
          tabIndex={-1}
          onPress={onOutside}
          style={styles.scrim}
        />
        <View
          style={[styles.sheet, tall && styles.tall, {paddingBottom: bottom}]}>
          <View style={styles.header}>
            <Heading style={styles.title}>{title}</Heading>
            <IconButton
              icon="close"
              label={strings.common.close}
              onPress={onClose}
            />
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};
