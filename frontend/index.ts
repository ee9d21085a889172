import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { releasePorts } from './adapters/releasePorts';
import { App } from './App';

const ports = releasePorts();

registerRootComponent(() => createElement(App, { ports }));
