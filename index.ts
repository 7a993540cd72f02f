import { startApp } from '@/src/components/root/startApp';
import { createDeviceServices } from '@/src/services/deviceServices';

startApp(createDeviceServices());
