// Starts SQLite's worker first, so that it loads while the rest of the app does.
import '../src/db/connection';

import('./render');
