import {inject} from 'vitest';

// Set here, not in the global set-up, whose environment the SQLite project would share.
process.env.TEST_POSTGRES_URL = inject('postgresUrl');
