import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Placard} from 'common/Placard/Placard';
import {MissingRates} from 'common/RatesAge/MissingRates';
import {Screen} from 'common/Screen/Screen';
import {useServices} from 'hooks/useServices';
import strings from 'localization';
import {ROUTE} from 'navigation/routes';
import {importRequested} from 'store/scan/slice';
import {selectActivePair} from 'store/settings/selectors';
import {TopBar} from './TopBar';

const text = strings.scanner;

/** Says why the camera cannot scan, and offers what still works. */
export const Blocked = ({reason, onRetry}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {openSettings} = useServices().camera;
  const pair = useSelector(selectActivePair);
  const canRead = reason !== 'noModels' && reason !== 'recognizer';
  const remedy = {
    unasked: {title: text.allowCamera, onPress: onRetry},
    denied: openSettings && {
      title: strings.common.openSettings,
      onPress: openSettings,
    },
  }[reason];
  return (
    <Screen tab>
      <TopBar />
      <MissingRates pair={pair} />
      <Placard
        icon={canRead ? 'camera-off-outline' : 'text-recognition'}
        {...text.blocked[reason]}>
        {remedy && <Button {...remedy} />}
        {canRead && (
          <Button
            kind={remedy ? 'secondary' : 'primary'}
            icon="image-outline"
            title={text.importPhoto}
            onPress={() => dispatch(importRequested())}
          />
        )}
        <Button
          kind="secondary"
          title={text.useConverter}
          onPress={() => navigation.navigate(ROUTE.converter)}
        />
        {!remedy && (
          <Button kind="plain" title={strings.common.retry} onPress={onRetry} />
        )}
      </Placard>
    </Screen>
  );
};
