import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
// Registers Android's background delivery handler, which must exist even when no screen does.
import './src/launch';
import App from './App';
import { name } from './app.json';

AppRegistry.registerComponent(name, () => App);
