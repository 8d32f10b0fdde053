import {View} from 'react-native';
import {Field} from 'common/Field/Field';
import {Segments} from 'common/Segments/Segments';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {percentTo, quickTargets} from 'engine/alerts/target';
import {useNumbers} from 'hooks/useNumbers';
import {useRateTexts} from 'hooks/useRateTexts';
import strings from 'localization';
import {Advice} from './Advice';
import {useStyles} from './styles';

const text = strings.alertEditor;

const DIRECTIONS = Object.entries(text.directions).map(([value, title]) => ({
  value,
  title,
}));

// Every target under 1 starts as "0", which is no mistake until the user saves.
const UNFINISHED = ['empty', 'zero'];

const Step = ({step: {percent, direction, target}, draft}) => {
  const styles = useStyles();
  const chosen = target === draft.target && direction === draft.direction;
  return (
    <Touchable
      label={text.quickLabel(percent)}
      onPress={() => draft.update({direction, target})}
      style={[styles.step, chosen && styles.chosenStep]}>
      <Text variant="tag" tone={chosen ? 'onAccent' : 'accent'}>
        {text.quick(percent)}
      </Text>
    </Touchable>
  );
};

// In two groups, so that a narrow screen breaks the row between down and up.
const QuickTargets = ({draft}) => {
  const styles = useStyles();
  const steps = quickTargets(draft.rate);
  return steps.length === 0 ? null : (
    <View style={styles.quick}>
      {['below', 'above'].map(side => (
        <View key={side} style={styles.steps}>
          {steps
            .filter(step => step.direction === side)
            .map(step => (
              <Step key={step.percent} step={step} draft={draft} />
            ))}
        </View>
      ))}
    </View>
  );
};

export const TargetForm = ({draft, required}) => {
  const numbers = useNumbers();
  const texts = useRateTexts();
  const {pair, direction, target, rate, error} = draft;
  const hints = [
    target &&
      draft.ambiguous &&
      `${strings.typedNumber.understoodAs(numbers.typed(target))}.`,
    target &&
      rate &&
      !draft.met &&
      text.distance(
        direction === 'above',
        texts.percent(percentTo(rate, target)),
      ),
  ].filter(Boolean);
  const shownError = required || !UNFINISHED.includes(error) ? error : null;
  return (
    <>
      <Segments
        label={text.direction}
        options={DIRECTIONS}
        value={direction}
        onChange={value => draft.update({direction: value})}
      />
      <Field
        large
        label={text.target(pair)}
        inputMode="decimal"
        placeholder="0"
        value={draft.typed}
        onChangeText={typed => draft.update({typed})}
        error={
          shownError &&
          (text.error[shownError] ?? strings.typedNumber[shownError])
        }
        hint={hints.length > 0 && hints.join(' ')}
      />
      {rate !== null && (
        <>
          <QuickTargets draft={draft} />
          <Advice draft={draft} />
        </>
      )}
    </>
  );
};
