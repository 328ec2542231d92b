import './no-eval';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';

createRoot(document.getElementById('root')!).render(<App />);

// Later, so that fetching every screen does not slow the first one. Plain http has no such worker.
setTimeout(() => navigator.serviceWorker?.register('/service-worker.js').catch(() => {}), 5000);
