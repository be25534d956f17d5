// First, so that its worker starts before the rest of the app is run.
import '../src/device/database';
import {AppRegistry} from 'react-native';
import {App} from '../src/App';

AppRegistry.registerComponent('main', () => App);
AppRegistry.runApplication('main', {rootTag: document.getElementById('root')});
