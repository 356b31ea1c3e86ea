// Importing this starts the app on the real device, with or without a screen.
import { AppState } from 'react-native';
import { connect } from './db/connection';
import { createRuntime, type Runtime } from './redux/runtime';
import { scheduler } from './services/alerts/scheduler';
import { setKeepAwake } from './services/keepAwake/keepAwake';
import { speaker } from './services/speech/speaker';
import { showToast } from './services/toast';

export const runtime: Runtime = createRuntime({
  connect,
  scheduler,
  speaker,
  setKeepAwake,
  showToast,
});

// iOS's "inactive", as under Control Centre, still runs timers and counts as in front.
runtime.launch(AppState.currentState !== 'background');
AppState.addEventListener('change', state =>
  runtime.setInFront(state !== 'background'),
);
