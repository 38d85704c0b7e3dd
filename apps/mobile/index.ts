import './src/platform/polyfills';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepForOffline } from './src/platform/offline-shell';

registerRootComponent(App);
keepForOffline();
