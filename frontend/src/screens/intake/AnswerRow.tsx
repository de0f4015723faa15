import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Intake, Question } from '../../shared/hooks/intake';
import { createStyles } from '../../shared/theme';
import { formatAnswer } from './format';
import { TreatmentRows } from './TreatmentRows';
import { getAnswerValue } from './visibility';

interface AnswerRowProps {
  intake: Intake;
  question: Question;
  isHighlighted?: boolean;
  onPress?: () => void;
  ref?: Ref<View>;
}

/** A question with its answer as text, and the earlier treatments that belong to it. */
export function AnswerRow({ intake, question, isHighlighted, onPress, ref }: AnswerRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = getAnswerValue(intake.answers, question.id);
  // An answer such as "None" means little without the options that it excludes.
  const { options, exclusiveOptions } = question;
  const isExclusiveChoice = Array.isArray(value) && exclusiveOptions.includes(value[0] ?? '');
  const otherOptions = options.filter((option) => !exclusiveOptions.includes(option));

  function renderAnswer() {
    if (value !== null) {
      return <Text selectable={!onPress}>{formatAnswer(question.type, value)}</Text>;
    }
    if (isHighlighted) {
      // Not a FieldError: a nested alert is left out of the row's accessible name.
      return (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle-outline" size="sm" color="danger" />
          <Text variant="label" color="danger" style={styles.message}>
            {t('intake.question.missing')}
          </Text>
        </Row>
      );
    }
    if (question.required) {
      return <Text color="warning">{t('intake.question.unansweredRequired')}</Text>;
    }
    return <Text color="textMuted">{t('intake.question.unanswered')}</Text>;
  }

  const content = (
    <Stack gap="xxs" fill>
      <Text variant="label" color="textMuted">
        {question.label}
      </Text>
      {renderAnswer()}
      {isExclusiveChoice && (
        <Text variant="caption" color="textMuted">
          {t('intake.question.otherOptions', { options: otherOptions.join(' · ') })}
        </Text>
      )}
    </Stack>
  );

  return (
    <View ref={ref} collapsable={false}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={[styles.row, isHighlighted && styles.missing]}>
          {content}
          <Icon name="chevron-right" color="textMuted" />
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {question.collectsPriorTreatments && value === true && (
        <TreatmentRows treatments={intake.priorTreatments} onPress={onPress} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  message: { flex: 1 },
  missing: {
    marginHorizontal: -spacing.sm,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.dangerSoft,
  },
}));
