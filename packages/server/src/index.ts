export {systemActor, type Platform, type Settings} from './platform';
export {readSettings} from './platform/settings';
export {startServer, type RunningServer} from './server';
