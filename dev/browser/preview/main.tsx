import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import markUrl from '../../../app/assets/mark.svg';
import { PREVIEW_PHONE_IDS } from '../../seed/testLogins';
import { PhonePanel } from './PhonePanel';
import './preview.css';

// Every request goes to loopback, so none depends on the computer being online.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <header>
      <img src={markUrl} alt="" />
      <h1>Porchlight</h1>
      <p>Sign in as Maya and as Theo, then press “Find someone” on both phones.</p>
    </header>
    <main>
      {PREVIEW_PHONE_IDS.map(phoneId => (
        <PhonePanel key={phoneId} phoneId={phoneId} />
      ))}
    </main>
  </QueryClientProvider>,
);
