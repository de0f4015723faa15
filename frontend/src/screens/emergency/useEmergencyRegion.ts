import { useEffect, useState } from 'react';
import { useAdapters } from '../../shared/adapters';
import { getRegionForTimeZone, REGIONS, type Region } from './regions';

const STORAGE_KEY = 'emergencyRegion';

function serializeChoice(timeZone: string, region: Region): string {
  return `${timeZone} ${region}`;
}

/**
 * The region that the user chose in the device's current time zone, or else that zone's own region.
 * A choice from another time zone is ignored, because the user has travelled since.
 */
export function useEmergencyRegion(): [Region, (region: Region) => void] {
  const { device, secureStorage } = useAdapters();
  const timeZone = device.getTimeZone();
  const [choice, setChoice] = useState<string | null>(null);

  // Storage errors are ignored, because the sheet must work without a stored choice.
  useEffect(() => {
    secureStorage.getItem(STORAGE_KEY).then(
      (storedChoice) => {
        if (storedChoice) setChoice((currentChoice) => currentChoice ?? storedChoice);
      },
      () => {},
    );
  }, [secureStorage]);

  function chooseRegion(region: Region): void {
    const nextChoice = serializeChoice(timeZone, region);
    setChoice(nextChoice);
    secureStorage.setItem(STORAGE_KEY, nextChoice).catch(() => {});
  }

  const chosenRegion = REGIONS.find((region) => serializeChoice(timeZone, region) === choice);
  return [chosenRegion ?? getRegionForTimeZone(timeZone), chooseRegion];
}
