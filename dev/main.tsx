import {createRoot} from 'react-dom/client';
import App from '../App';
import {createBrowserAdapters} from './adapters';
import {defineDevAction} from './devControls';
import {importSampleShoot} from './importSampleShoot';
import {DeveloperPanel} from './panel/DeveloperPanel';

const adapters = createBrowserAdapters();
defineDevAction('importSampleShoot', null, importSampleShoot.bind(null, adapters));
defineDevAction('openSampleShoot', 'Open a sample shoot', async () => {
  await importSampleShoot(adapters, {entryCount: 64});
  window.location.reload();
});

createRoot(document.getElementById('root')!).render(<App adapters={adapters} />);
// The body is the phone frame, so that it also contains the sheets; the panel is its sibling.
createRoot(document.documentElement.appendChild(document.createElement('aside'))).render(
  <DeveloperPanel />,
);
