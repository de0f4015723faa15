import type { ReactNode } from 'react';
import { PortalHost } from './Portal';
import { ToastHost } from './Toast';

/** Hosts the sheets, dialogs and toasts of the whole app. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  return (
    <>
      <PortalHost>{children}</PortalHost>
      <ToastHost />
    </>
  );
}
