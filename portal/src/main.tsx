import '@mantine/core/styles.css';
import './shell/styles.css';
import { createRoot } from 'react-dom/client';
import { activateLanguage, preferredLanguage } from './locales/language';
import { App } from './shell/app';

activateLanguage(preferredLanguage());
createRoot(document.getElementById('root') as HTMLElement).render(<App />);
