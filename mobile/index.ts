import { registerRootComponent } from 'expo';
import { createApp } from './app/shell';
import { startCrashReports } from './device/crash-reports';

startCrashReports();
registerRootComponent(createApp());
