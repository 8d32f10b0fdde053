import {useSelector} from 'react-redux';
import {Card} from 'common/Card/Card';
import {RateChart} from 'common/RateChart/RateChart';
import {Caption} from 'common/Text/Text';
import {daysMeeting} from 'engine/alerts/target';
import strings from 'localization';
import {selectBackgroundStatus} from 'store/alerts/selectors';
import {selectSettings} from 'store/settings/selectors';

const text = strings.alertEditor;

/** The target against the past, and how often the rate is published and checked. */
export const Outlook = ({draft}) => {
  const {points, target, stamp} = draft;
  const status = useSelector(selectBackgroundStatus);
  const {bgRefresh} = useSelector(selectSettings);
  const reached = target && points.length > 1 && daysMeeting(points, draft);
  const {source} =
    stamp.parts.find(part => part.source === 'blend') ?? stamp.parts[0];
  return (
    <>
      <Card>
        <RateChart points={points} target={target} />
        {reached && (
          <Caption tone="text">
            {reached.length > 0
              ? text.reached(reached.length, points.length, reached.at(-1).date)
              : text.neverReached(points.length)}
          </Caption>
        )}
      </Card>
      <Caption>
        {text.published[source]}{' '}
        {strings.alerts.background[bgRefresh ? status : 'off']}
      </Caption>
    </>
  );
};
