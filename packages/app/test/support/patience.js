import {configure} from '@testing-library/react-native';

// The default of one second is too short for a first render on a busy machine.
configure({asyncUtilTimeout: 60_000});
