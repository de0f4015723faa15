import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { useAdapters } from '../../shared/adapters';
import { EMERGENCY_NUMBERS, REGIONS } from './regions';
import { useEmergencyRegion } from './useEmergencyRegion';

interface EmergencySheetProps {
  outOfHoursPhone: string | undefined;
  onClose: () => void;
}

export function EmergencySheet({ outOfHoursPhone, onClose }: EmergencySheetProps) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const [region, setRegion] = useEmergencyRegion();
  const [failedNumber, setFailedNumber] = useState<string | null>(null);
  const emergencyNumber = EMERGENCY_NUMBERS[region];

  function callNumber(phoneNumber: string) {
    setFailedNumber(null);
    system.callPhoneNumber(phoneNumber).catch(() => setFailedNumber(phoneNumber));
  }

  return (
    <BottomSheet visible title={t('emergency.title')} onClose={onClose}>
      <Text color="textMuted">{t('emergency.introduction')}</Text>
      {emergencyNumber ? (
        <Button
          variant="danger"
          icon="phone"
          label={t('emergency.call', { phoneNumber: emergencyNumber })}
          onPress={() => callNumber(emergencyNumber)}
        />
      ) : (
        <Banner
          tone="danger"
          icon="phone"
          title={t('emergency.generalAdviceTitle')}
          message={t('emergency.generalAdvice')}
        />
      )}
      {failedNumber && (
        <Banner
          tone="danger"
          message={t('emergency.callUnavailable', { phoneNumber: failedNumber })}
        />
      )}
      <SelectField
        label={t('emergency.regionLabel')}
        options={REGIONS.map((value) => ({ value, label: t(`emergency.regions.${value}`) }))}
        value={region}
        onChange={setRegion}
      />
      <View>
        <ListRow
          icon="hospital-building"
          title={t('emergency.hospitalTitle')}
          subtitle={t('emergency.hospitalAdvice')}
        />
        {outOfHoursPhone ? (
          <>
            <Divider />
            <ListRow
              icon="phone-outline"
              title={t('emergency.outOfHoursTitle')}
              subtitle={outOfHoursPhone}
              aria-label={t('emergency.outOfHoursLabel', { phoneNumber: outOfHoursPhone })}
              onPress={() => callNumber(outOfHoursPhone)}
            />
          </>
        ) : null}
      </View>
    </BottomSheet>
  );
}
