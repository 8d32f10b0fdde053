import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Screen} from 'common/Screen/Screen';
import {Segments} from 'common/Segments/Segments';
import strings from 'localization';
import {selectUnseenIds} from 'store/alerts/selectors';
import {Alerts} from '../Alerts/Alerts';
import {AddButton} from './AddButton';
import {Pairs} from './Pairs';
import {useStyles} from './styles';

const text = strings.watchlist;

export const Watchlist = () => {
  const styles = useStyles();
  const unseen = useSelector(selectUnseenIds).length;
  const [view, setView] = useState('pairs');
  return (
    <Screen
      tab
      scroll={false}
      title={strings.tabs.Watchlist}
      action={<AddButton view={view} />}>
      <Segments
        label={text.show}
        value={view}
        onChange={setView}
        options={[
          {value: 'pairs', title: text.pairs},
          {value: 'alerts', title: text.alerts(unseen)},
        ]}
        style={styles.views}
      />
      {view === 'pairs' ? <Pairs /> : <Alerts />}
    </Screen>
  );
};
