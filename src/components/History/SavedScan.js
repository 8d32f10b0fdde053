import {useSelector} from 'react-redux';
import {ScanView} from 'common/ScanView/ScanView';
import {Screen} from 'common/Screen/Screen';
import {TranslateToggle} from 'common/Translation/TranslateToggle';
import {useThumbnail} from 'hooks/useThumbnail';
import {historyTime} from './historyTime';

/** A scan as it was saved, at the rate of that day. */
export const SavedScan = ({navigation, route}) => {
  const scan = useSelector(state => state.history.scans[route.params.scanKey]);
  const uri = useThumbnail(scan.imageThumbPath);
  return (
    <Screen
      title={historyTime(scan.createdAt)}
      onBack={navigation.goBack}
      action={<TranslateToggle />}
      scroll={false}>
      <ScanView scan={scan} uri={uri} />
    </Screen>
  );
};
