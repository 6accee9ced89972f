import { registerRootComponent } from 'expo';

import { AppRoot } from './AppRoot';
import { createDeviceServices } from './services/deviceServices';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
