import {AppRegistry} from 'react-native';
import App from './App';
import {name as componentName} from './app.json';
import {createNativeAdapters} from './platform/native';

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(componentName, () => Root);
