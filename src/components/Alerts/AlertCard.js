import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AlertPill} from 'common/AlertPill/AlertPill';
import {IconButton} from 'common/Button/Button';
import {Caption, Heading, Money} from 'common/Text/Text';
import strings from 'localization';
import {ROUTE} from 'navigation/routes';
import {DeleteButton, StateButton, useAlertWords} from './AlertActions';
import {Standing, Triggered} from './AlertStatus';
import {useStyles} from './styles';

const text = strings.alerts;

/** The state shows in the outline too: solid when triggered, dashed when paused. */
export const AlertCard = ({alert, editable = true}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {condition, name} = useAlertWords(alert);
  const {id, state, locked} = alert;
  return (
    <View testID={`alert-${state}`} style={[styles.card, styles[state]]}>
      <View style={styles.body}>
        <View style={styles.spread}>
          <Heading>{strings.currency.pair(alert.pair)}</Heading>
          <AlertPill state={state} />
        </View>
        <Money variant="rate" tone={state === 'paused' ? 'muted' : 'text'}>
          {condition}
        </Money>
        {state === 'triggered' ? (
          <Triggered alert={alert} />
        ) : (
          <Standing alert={alert} />
        )}
        {locked && <Caption tone="text">{text.locked}</Caption>}
      </View>
      <View style={styles.actions}>
        <StateButton alert={alert} />
        <View style={styles.tools}>
          {editable && !locked && (
            <IconButton
              icon="pencil-outline"
              tone="muted"
              label={name(text.edit)}
              onPress={() =>
                navigation.navigate(ROUTE.alertEditor, {alertId: id})
              }
            />
          )}
          <DeleteButton alert={alert} />
        </View>
      </View>
    </View>
  );
};
