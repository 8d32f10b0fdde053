import {RowGroup} from 'common/Card/Card';
import {Row} from 'common/Row/Row';
import {Screen} from 'common/Screen/Screen';
import strings from 'localization';

export const Credits = ({navigation}) => (
  <Screen title={strings.settings.credits} onBack={navigation.goBack}>
    <RowGroup>
      {strings.credits.map(([title, detail]) => (
        <Row key={title} title={title} detail={detail} />
      ))}
    </RowGroup>
  </Screen>
);
