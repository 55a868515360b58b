import { captureScreen } from './captureScreen';

captureScreen('home', { path: '/', case: 'sample', isMain: true });

captureScreen('home-urgent', { path: '/', case: 'empty', state: 'CA', isMain: true });

captureScreen('home-judgment', { path: '/', case: 'empty', state: 'TX', paper: 'judgment' });

captureScreen('home-unlisted-state', { path: '/', case: 'empty', state: 'OTHER' });

captureScreen('home-notice', { path: '/', case: 'empty', state: 'NY', paper: 'notice' });

captureScreen('home-urgent-with-date', { path: '/', case: 'sample', state: 'CA' });

captureScreen('not-found', { path: '/missing', case: 'empty' });

captureScreen('unexpected-error', {
  path: '/',
  case: 'empty',
  prepare: (services) => {
    services.appState.subscribe = () => {
      throw new Error('appState.subscribe failed');
    };
  },
});
