import { registerRootComponent } from 'expo';
import { App } from './app/shell';
import { startCrashReports } from './device/crash-reports';

startCrashReports();
registerRootComponent(App);
