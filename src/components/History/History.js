import {useCallback, useEffect, useState} from 'react';
import {FlatList} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ConfirmDialog} from 'common/ConfirmDialog/ConfirmDialog';
import {LoadFailed, Placard, Waiting} from 'common/Placard/Placard';
import {Screen} from 'common/Screen/Screen';
import strings from 'localization';
import {ROUTE} from 'navigation/routes';
import {
  historyClearRequested,
  historyRequested,
  scanDeleteRequested,
} from 'store/history/slice';
import {HistoryRow} from './HistoryRow';
import {useStyles} from './styles';

const text = strings.history;

export const History = ({navigation}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const status = useSelector(state => state.history.status);
  const keys = useSelector(state => state.history.keys);
  const [question, setQuestion] = useState(null);
  useEffect(() => {
    dispatch(historyRequested());
  }, [dispatch]);

  const open = useCallback(
    scanKey => navigation.navigate(ROUTE.savedScan, {scanKey}),
    [navigation],
  );
  const askToDelete = useCallback(
    key =>
      setQuestion({
        title: text.deleteTitle,
        text: text.deleteText,
        confirm: strings.common.delete,
        action: scanDeleteRequested(key),
      }),
    [],
  );
  const askToClear = () =>
    setQuestion({
      title: text.clearTitle,
      text: text.clearText(keys.length),
      confirm: text.clear,
      action: historyClearRequested(),
    });

  const shown = status === 'ready' ? keys : [];
  const placeholder = {
    loading: <Waiting text={strings.common.loading} />,
    failed: (
      <LoadFailed
        title={text.failedTitle}
        text={text.failed}
        onRetry={() => dispatch(historyRequested())}
      />
    ),
    ready: (
      <Placard icon="history" title={text.emptyTitle} text={text.empty}>
        <Button
          title={text.scan}
          onPress={() => navigation.navigate(ROUTE.scanner)}
        />
      </Placard>
    ),
  }[status];

  return (
    <Screen
      tab
      scroll={false}
      title={strings.tabs.History}
      action={
        shown.length > 0 && (
          <Button kind="plain" title={text.clear} onPress={askToClear} />
        )
      }>
      <FlatList
        data={shown}
        keyExtractor={key => key}
        renderItem={({item}) => (
          <HistoryRow scanKey={item} onOpen={open} onDelete={askToDelete} />
        )}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={placeholder}
      />
      {question && (
        <ConfirmDialog
          {...question}
          onConfirm={() => {
            dispatch(question.action);
            setQuestion(null);
          }}
          onCancel={() => setQuestion(null)}
        />
      )}
    </Screen>
  );
};
