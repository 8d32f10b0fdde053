import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {ScanView} from 'common/ScanView/ScanView';
import {Screen} from 'common/Screen/Screen';
import {TranslateToggle} from 'common/Translation/TranslateToggle';
import {useClose} from 'hooks/useClose';
import {useThumbnail} from 'hooks/useThumbnail';
import {historyTime} from './historyTime';

/** A scan as it was saved, at the rate of that day. */
export const SavedScan = ({route}) => {
  const scan = useSelector(state => state.history.scans[route.params.scanKey]);
  const uri = useThumbnail(scan?.imageThumbPath);
  const close = useClose();
  // A row can still be tapped while its deletion is being written.
  useEffect(() => {
    if (!scan) {
      close();
    }
  }, [close, scan]);
  if (!scan) {
    return null;
  }
  return (
    <Screen
      title={historyTime(scan.createdAt)}
      onBack={close}
      action={<TranslateToggle />}
      scroll={false}>
      <ScanView scan={scan} uri={uri} />
    </Screen>
  );
};
