import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../shared/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Holds the function that opens the emergency sheet. */
export const SosContext = createContext<(() => void) | null>(null);

export function SosButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const openEmergencySheet = use(SosContext);
  if (!openEmergencySheet) throw new Error('SosButton must be rendered inside a SosContext.');

  return (
    <Touchable
      aria-label={t('common.sos.label')}
      onPress={openEmergencySheet}
      style={styles.button}
    >
      <Text variant="labelStrong" color="danger" allowFontScaling={false}>
        {t('common.sos.text')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.dangerSoft,
  },
}));
