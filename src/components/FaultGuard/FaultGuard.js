import {Component} from 'react';
import {Button} from 'common/Button/Button';
import {Placard} from 'common/Placard/Placard';
import {Screen} from 'common/Screen/Screen';
import strings from 'localization';

const text = strings.fault;

/** Offers a fresh start of the screens where a fault in drawing one would close the app. */
export class FaultGuard extends Component {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  render() {
    return this.state.failed ? (
      <Screen>
        <Placard
          icon="alert-circle-outline"
          title={text.title}
          text={text.text}>
          <Button
            title={strings.common.retry}
            onPress={() => this.setState({failed: false})}
          />
        </Placard>
      </Screen>
    ) : (
      this.props.children
    );
  }
}
