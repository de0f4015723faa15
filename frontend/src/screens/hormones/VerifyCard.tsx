import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { HormoneResult } from '../../shared/hooks/hormones';
import { useSession } from '../../shared/stores/session';
import { createStyles } from '../../shared/theme';
import { formatResult, formatResultOrigin } from './format';
import { ResultBadge } from './ResultBadge';
import { VerifyButton } from './VerifyButton';

/** An unverified result for staff, in the unit that the patient entered. */
export function VerifyCard({ result }: { result: HormoneResult }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isDoctor = useSession().role === 'doctor';
  const { documentId } = result;
  const openResult = () => navigation.navigate('HormoneResult', { resultId: result.id });

  return (
    <Card>
      <Touchable onPress={openResult}>
        <Row wrap justify="space-between">
          <Stack gap="xxs" style={styles.summary}>
            <Text variant="bodyStrong">{`${result.marker} ${formatResult(result)}`}</Text>
            <Text variant="label" color="textMuted">
              {formatResultOrigin(result)}
            </Text>
          </Stack>
          <ResultBadge result={result} />
        </Row>
      </Touchable>
      <Row wrap align="flex-start">
        <Button
          size="small"
          variant="secondary"
          label={t(documentId ? 'hormones.verify.viewReport' : 'hormones.verify.details')}
          onPress={documentId ? () => navigation.navigate('Document', { documentId }) : openResult}
          style={styles.action}
        />
        {isDoctor && <VerifyButton size="small" result={result} style={styles.action} />}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  summary: { maxWidth: '100%' },
  // The buttons share a line until their labels no longer fit on it.
  action: { flexGrow: 1, minWidth: '45%' },
}));
