import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import strings from 'localization';
import {IconButton} from '../Button/Button';
import {Text} from '../Text/Text';
import {useStyles} from './styles';

/**
 * The frame of a page. A tab's page leaves the bottom inset to the tab bar.
 * Pass `scroll={false}` when the child is a list that scrolls itself.
 */
export const Screen = ({
  title,
  onBack,
  action,
  footer,
  tab,
  scroll = true,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = {
    paddingTop: insets.top,
    paddingBottom: tab ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.page, clearance]}>
        {title && (
          <View style={styles.header}>
            {onBack && (
              <IconButton
                icon="arrow-left"
                label={strings.common.back}
                onPress={onBack}
                style={styles.back}
              />
            )}
            <Text
              role="heading"
              variant={onBack ? 'heading' : 'title'}
              style={styles.title}>
              {title}
            </Text>
            {action}
          </View>
        )}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};
