import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {colors} from '../../src/constants/theme';

export function renderPage(content: ReactNode) {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with id "root"');
  }
  for (const [name, color] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  createRoot(container).render(content);
}
