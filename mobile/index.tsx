import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeServices } from '@/native/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the origin of the server when the app is bundled.');

const services = createNativeServices(apiUrl);

registerRootComponent(() => <App services={services} />);
