import {useNavigation} from '@react-navigation/native';
import {FlatList, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Placard} from 'common/Placard/Placard';
import {Caption} from 'common/Text/Text';
import {FREE_ALERTS} from 'engine/alerts/limits';
import strings from 'localization';
import {ROUTE} from 'navigation/routes';
import {selectListedAlerts, selectUnseenIds} from 'store/alerts/selectors';
import {selectIsPremium} from 'store/premium/selectors';
import {AlertCard} from './AlertCard';
import {LastCheck} from './LastCheck';
import {Obstacles} from './Obstacles';
import {useStyles} from './styles';
import {useSeen} from './useSeen';

const text = strings.alerts;

export const Alerts = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const alerts = useSelector(selectListedAlerts);
  const premium = useSelector(selectIsPremium);
  useSeen(useSelector(selectUnseenIds));
  const any = alerts.length > 0;
  return (
    <FlatList
      data={alerts}
      keyExtractor={alert => alert.id}
      renderItem={({item}) => <AlertCard alert={item} />}
      windowSize={7}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        any ? (
          <View style={styles.header}>
            <Obstacles />
            <LastCheck />
          </View>
        ) : null
      }
      ListFooterComponent={
        any && !premium && alerts.length <= FREE_ALERTS ? (
          <Caption style={styles.note}>{text.used(alerts.length)}</Caption>
        ) : null
      }
      ListEmptyComponent={
        <Placard icon="bell-outline" title={text.emptyTitle} text={text.empty}>
          <Button
            title={text.addFirst}
            onPress={() => navigation.navigate(ROUTE.alertEditor)}
          />
        </Placard>
      }
    />
  );
};
