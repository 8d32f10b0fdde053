import {StyleSheet} from 'react-native';
import {space} from 'theme';

export const styles = StyleSheet.create({
  heading: {marginTop: space.sm, marginBottom: -space.xs},
});
