import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {LoadFailed, Placard, Waiting} from 'common/Placard/Placard';
import {Screen} from 'common/Screen/Screen';
import strings from 'localization';
import {saveRetried, storageLoadRequested} from 'store/app/slice';
import {themedStyles} from 'theme';

const useStyles = themedStyles(colors => ({
  app: {flex: 1},
  warning: {backgroundColor: colors.dangerTint},
}));

const Closed = ({status}) => {
  const dispatch = useDispatch();
  const text = strings.storage;
  return (
    <Screen>
      {status === 'loading' && <Waiting text={strings.common.loading} />}
      {status === 'tooNew' && (
        <Placard icon="update" title={text.tooNewTitle} text={text.tooNew} />
      )}
      {status === 'failed' && (
        <LoadFailed
          title={text.failedTitle}
          text={text.failed}
          onRetry={() => dispatch(storageLoadRequested())}
        />
      )}
    </Screen>
  );
};

/** Shows the app once storage has loaded, and warns for as long as changes are unsaved. */
export const StorageGate = ({children}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const status = useSelector(state => state.app.storage);
  const saveFailed = useSelector(state => state.app.saveFailed);
  if (status !== 'ready') {
    return <Closed status={status} />;
  }
  return (
    <View style={styles.app}>
      {children}
      {saveFailed && (
        <SafeAreaView edges={['bottom']} style={styles.warning}>
          <Banner
            tone="danger"
            icon="content-save-alert-outline"
            text={strings.storage.saveFailed}
            action={strings.common.retry}
            onAction={() => dispatch(saveRetried())}
          />
        </SafeAreaView>
      )}
    </View>
  );
};
