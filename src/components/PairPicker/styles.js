import {StyleSheet} from 'react-native';
import {space} from 'theme';

export const styles = StyleSheet.create({
  sides: {marginHorizontal: space.lg, marginBottom: space.md},
  heading: {paddingHorizontal: space.lg, paddingTop: space.sm},
});
