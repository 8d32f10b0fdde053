import strings from 'localization';
import {Pill} from '../Pill/Pill';

const LOOKS = {
  active: {icon: 'bell-outline', tone: 'positive'},
  triggered: {icon: 'bell-ring', tone: 'accent'},
  paused: {icon: 'pause', tone: 'muted'},
};

/** An alert's state as an icon and a word, or the `text` that stands for it. */
export const AlertPill = ({state, text = strings.alerts.state[state]}) => (
  <Pill {...LOOKS[state]} text={text} />
);
