import type { ReactNode } from 'react';
import { createApp } from '@/App';
import { createDevelopmentServices } from './developmentServices';
import { DevMenu } from './menu/DevMenu';

const App = createApp(createDevelopmentServices());

export function DevelopmentApp(): ReactNode {
  return (
    <App>
      <DevMenu />
    </App>
  );
}
