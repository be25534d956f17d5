import 'react-native-get-random-values';
import 'intl-pluralrules';
import {registerRootComponent} from 'expo';
import {App} from './src/App';

registerRootComponent(App);
