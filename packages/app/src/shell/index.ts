export {useHeader} from './Header';
export {Logo} from './Logo';
export type {AppModule, RecordDisplay, Routes, ScreenProps} from './module';
export {useAppNavigation} from './navigation';
export {useRegistry} from './registry';
export {useSelectedId} from './selection';
export {Shell} from './Shell';
