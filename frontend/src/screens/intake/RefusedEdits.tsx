import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Row, Stack } from '../../components/Stack';
import { getErrorCodeMessage } from '../../shared/api/errors';
import {
  discardIntakeEdit,
  retryIntakeEdit,
  useIntakeEdits,
  type IntakeEdit,
} from '../../shared/hooks/intake';
import { i18n } from '../../shared/i18n';
import { formatAnswer, formatTreatmentDetails, formatTreatmentTitle } from './format';
import { reportStorageError } from './reportStorageError';

function describeEdit(edit: IntakeEdit): { label: string; value: string } {
  if (edit.kind === 'answer') {
    const { question, value } = edit;
    return {
      label: question.label,
      value: value === null ? i18n.t('intake.refused.cleared') : formatAnswer(question.type, value),
    };
  }
  const summary = formatTreatmentTitle(edit.treatment);
  return {
    label: edit.isRemoval ? i18n.t('intake.treatments.removal', { summary }) : summary,
    value: formatTreatmentDetails(edit.treatment),
  };
}

/** The edits that the server refused. Each stays until it is accepted, replaced or discarded. */
export function RefusedEdits() {
  const { t } = useTranslation();
  const refusedItems = useIntakeEdits().filter((item) => item.status === 'refused');

  return refusedItems.map(({ id, payload, errorCode }) => (
    <Card key={id}>
      <Stack gap="xxs">
        <Banner
          tone="danger"
          title={t('intake.refused.title')}
          message={getErrorCodeMessage(errorCode ?? 'unknown')}
        />
        <DetailRow isStacked {...describeEdit(payload)} />
        <Row>
          <Stack fill>
            <Button
              variant="text"
              size="small"
              label={t('intake.refused.discard')}
              onPress={() => discardIntakeEdit(id).catch(reportStorageError)}
            />
          </Stack>
          <Stack fill>
            <Button
              variant="secondary"
              size="small"
              label={t('common.actions.tryAgain')}
              onPress={() => retryIntakeEdit(id).catch(reportStorageError)}
            />
          </Stack>
        </Row>
      </Stack>
    </Card>
  ));
}
