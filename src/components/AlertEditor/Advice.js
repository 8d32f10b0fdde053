import {Banner} from 'common/Banner/Banner';
import {inverseOf} from 'engine/alerts/pairs';
import {
  invertCondition,
  isTinyRate,
  looksInverted,
  opposite,
} from 'engine/alerts/target';
import {useNumbers} from 'hooks/useNumbers';
import strings from 'localization';

const text = strings.alertEditor;

/** Points out a target that may not do what the user means, each time with a one-tap fix. */
export const Advice = ({draft}) => {
  const numbers = useNumbers();
  const {pair, direction, target, rate, update} = draft;
  const inverse = inverseOf(pair);
  const inverted = Boolean(target) && looksInverted(rate, target);
  return (
    <>
      {inverted && (
        <Banner
          icon="swap-horizontal"
          text={text.inverted(pair)}
          action={text.swap}
          onAction={() => update({pair: inverse})}
        />
      )}
      {!inverted && isTinyRate(rate) && (
        <Banner
          tone="muted"
          icon="swap-horizontal"
          text={text.tiny(pair, numbers.rate(1 / rate))}
          action={text.swap}
          onAction={() => update({pair: inverse, ...invertCondition(draft)})}
        />
      )}
      {draft.met && (
        <Banner
          icon="bell-ring-outline"
          text={
            draft.saved?.state === 'paused' ? text.metWhilePaused : text.met
          }
          action={text.flip(opposite(direction))}
          onAction={() => update({direction: opposite(direction)})}
        />
      )}
    </>
  );
};
