export {useHeader, type HeaderAction} from './Header';
export {Logo} from './Logo';
export type {AppModule, RouteName, Routes, ScreenProps} from './module';
export {useAppNavigation, type AppNavigation} from './navigation';
export {useRegistry} from './registry';
export {useSelectedId} from './selection';
export {Shell} from './Shell';
