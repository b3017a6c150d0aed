import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import App from '@/app/App';
import { createNativeServices } from '@/services/native-services';

void preventAutoHideAsync();

const services = createNativeServices();
registerRootComponent(() => createElement(App, { services }));
