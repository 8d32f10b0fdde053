import {StyleSheet} from 'react-native';
import {space} from 'theme';

export const styles = StyleSheet.create({
  benefit: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  grow: {flex: 1},
  centered: {textAlign: 'center'},
});
