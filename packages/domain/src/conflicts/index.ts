export * from './content';
export * from './differences';
export * from './inputs';
export {keepMine, withEdit} from './merge';
