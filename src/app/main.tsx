import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { installKeyboardSupport } from '@/shared/ui/focus';
import { App } from './App';
import { deviceAdapters } from './deviceAdapters';
import { loadFonts } from './fonts';
import { createLaunch } from './launch';

void preventAutoHideAsync();
installKeyboardSupport();

// The store is read while React starts.
const launch = createLaunch(deviceAdapters());
const ready = Promise.all([launch.start(), loadFonts()]);

registerRootComponent(() => <App launch={launch} ready={ready} />);
