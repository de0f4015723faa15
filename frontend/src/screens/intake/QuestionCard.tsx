import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  enqueueAnswer,
  type AnswerValue,
  type Intake,
  type Question,
} from '../../shared/hooks/intake';
import { AnswerField } from './AnswerField';
import { reportStorageError } from './reportStorageError';
import { TreatmentEditor } from './TreatmentEditor';
import { getAnswerValue } from './visibility';

interface QuestionCardProps {
  intake: Intake;
  question: Question;
  highlightsMissing: boolean;
}

function getInstructionKey({ type, required }: Question) {
  if (type === 'multi') return required ? 'multiple' : 'optionalMultiple';
  return required ? undefined : 'optional';
}

export function QuestionCard({ intake, question, highlightsMissing }: QuestionCardProps) {
  const { t } = useTranslation();
  const value = getAnswerValue(intake.answers, question.id);
  const isMissing = highlightsMissing && question.required && value === null;
  const instructionKey = getInstructionKey(question);
  const isSingleChoice = question.type === 'single' || question.type === 'yesno';

  function saveAnswer(nextValue: AnswerValue) {
    enqueueAnswer(intake.patientId, question, nextValue).catch(reportStorageError);
  }

  return (
    <Card isInvalid={isMissing}>
      <Stack gap="xxs">
        <Text variant="bodyStrong">{question.label}</Text>
        {question.description ? (
          <Text variant="label" color="textMuted">
            {question.description}
          </Text>
        ) : null}
        {instructionKey && (
          <Text variant="label" color="textMuted">
            {t(`intake.question.${instructionKey}`)}
          </Text>
        )}
      </Stack>
      <AnswerField question={question} value={value} onChange={saveAnswer} />
      {isSingleChoice && !question.required && value !== null && (
        <Button
          variant="text"
          label={t('intake.question.clear')}
          onPress={() => saveAnswer(null)}
        />
      )}
      {isMissing && <FieldError message={t('intake.question.missing')} />}
      {question.collectsPriorTreatments && value === true && <TreatmentEditor intake={intake} />}
    </Card>
  );
}
