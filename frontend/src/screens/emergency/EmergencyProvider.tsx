import { useCallback, useState, type ReactNode } from 'react';
import { SosContext } from '../../components/SosButton';
import { useClinicQuery } from '../../shared/hooks/clinic';
import { EmergencySheet } from './EmergencySheet';

/** Connects every SOS button below it to the emergency sheet. */
export function EmergencyProvider({ children }: { children: ReactNode }) {
  // Fetched before the sheet opens, so that the clinic's number is cached for offline use.
  const { data: clinic } = useClinicQuery();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);

  return (
    <SosContext value={openSheet}>
      {children}
      {isOpen && (
        <EmergencySheet
          outOfHoursPhone={clinic?.outOfHoursPhone}
          onClose={() => setIsOpen(false)}
        />
      )}
    </SosContext>
  );
}
