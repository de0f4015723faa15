import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatDate, formatTime, formatTimeZonePlace } from '../../shared/format/dateTime';
import type { Slot } from '../../shared/hooks/appointments';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { createStyles } from '../../shared/theme';
import { useClinicTime } from './useClinicTime';

interface SlotGridProps {
  date: string;
  slots: Slot[];
  selectedId: string | undefined;
  onSelect: (slot: Slot) => void;
}

export function SlotGrid({ date, slots, selectedId, onSelect }: SlotGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { getShortClinicTimeLabel, isOtherDateAtClinic } = useClinicTime();
  const isLargeText = useIsLargeText();
  const title = formatDate(date, 'weekdayLong');
  const hasClinicTimes = slots.some((slot) => getShortClinicTimeLabel(slot.start));
  const needsWideCells = isLargeText || slots.some((slot) => isOtherDateAtClinic(slot.start));
  const columnWidth = needsWideCells ? '50%' : '33.33%';

  function renderSlot(slot: Slot) {
    const isSelected = slot.id === selectedId;
    const clinicTime = getShortClinicTimeLabel(slot.start);
    return (
      <View key={slot.id} style={[styles.cell, { width: columnWidth }]}>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          disabled={!isOnline}
          onPress={() => onSelect(slot)}
          style={[styles.slot, isSelected && styles.selected, !isOnline && styles.disabled]}
        >
          <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'} align="center">
            {formatTime(slot.start)}
          </Text>
          {clinicTime && (
            <Text variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'} align="center">
              {clinicTime}
            </Text>
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <>
      <SectionHeading
        title={title}
        subtitle={
          hasClinicTimes
            ? t('appointments.booking.zones', { place: formatTimeZonePlace() })
            : undefined
        }
      />
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {slots.map(renderSlot)}
      </View>
    </>
  );
}

const useStyles = createStyles(({ borderWidths, colors, opacity, radii, sizes, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  slot: {
    flexGrow: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: opacity.disabled },
}));
