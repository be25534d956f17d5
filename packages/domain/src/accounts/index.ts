export * from './sign-in';
export * from './team';
export * from './workspace';
export * from './company-details';
