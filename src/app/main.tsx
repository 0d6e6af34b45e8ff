import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { enableScreens } from 'react-native-screens';
import { installInput } from '@/shared/platform/installInput';
import { App } from './App';
import { deviceAdapters } from './deviceAdapters';
import { loadFonts } from './fonts';
import { createLaunch } from './launch';

void preventAutoHideAsync();
installInput();
// Off by default in a browser, where hidden tabs would still be laid out and take focus.
enableScreens();

// The store is read while React starts.
const launch = createLaunch(deviceAdapters());
const ready = Promise.all([launch.start(), loadFonts()]);

registerRootComponent(() => <App launch={launch} ready={ready} />);
