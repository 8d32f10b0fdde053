import {useNavigation} from '@react-navigation/native';
import {IconButton} from 'common/Button/Button';
import strings from 'localization';
import {ROUTE} from 'navigation/routes';
import {useStyles} from './styles';

const ADDS = {
  pairs: [strings.watchlist.add, ROUTE.addPair],
  alerts: [strings.alerts.add, ROUTE.alertEditor],
};

export const AddButton = ({view}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const [label, route] = ADDS[view];
  return (
    <IconButton
      icon="plus"
      tone="onAccent"
      label={label}
      onPress={() => navigation.navigate(route)}
      style={styles.add}
    />
  );
};
