import { registerRootComponent } from 'expo';

import { DevEntry } from './entry/DevEntry';

registerRootComponent(DevEntry);
