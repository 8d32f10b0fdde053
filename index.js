import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {boot} from './src/boot';

// Android also runs this file with no screen. Booting registers the background task and the
// handler of notification taps.
const app = boot();

AppRegistry.registerComponent(name, () => () => <App {...app} />);
