// The preview's entry: the real app with browser parts handed in, and the
// simulation's console beside it.

import './browserGaps';
import './page.css';
import { createRoot } from 'react-dom/client';
import AdminApp from '../../packages/mobile/AdminApp';
import App from '../../packages/mobile/App';
import Console from './console/Console';
import { browserCoreParts, browserParts } from './parts';
import Handset from './Handset';
import { followWorld } from './state/world';

const isAdmin = location.pathname.startsWith('/admin');
await followWorld();

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <Handset>
      {isAdmin ? (
        <AdminApp parts={browserCoreParts('moderator')} />
      ) : (
        <App parts={browserParts()} />
      )}
    </Handset>
    <Console isAdmin={isAdmin} />
  </>
);
