import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { ChoiceRow } from '../../components/ChoiceRow';
import { DateField } from '../../components/DateField';
import { getDateKey } from '../../shared/format/dateTime';
import type { AnswerValue, Question } from '../../shared/hooks/intake';
import { TypedAnswerField } from './TypedAnswerField';

interface AnswerFieldProps {
  question: Question;
  value: AnswerValue;
  onChange: (value: AnswerValue) => void;
}

/** The control for a question's type. */
export function AnswerField(props: AnswerFieldProps) {
  switch (props.question.type) {
    case 'text':
    case 'number':
      return <TypedAnswerField {...props} />;
    case 'date':
      return <DateAnswerField {...props} />;
    case 'single':
      return <SingleAnswerField {...props} />;
    case 'multi':
      return <MultiAnswerField {...props} />;
    case 'yesno':
      return <YesNoAnswerField {...props} />;
  }
}

function DateAnswerField({ question, value, onChange }: AnswerFieldProps) {
  return (
    <DateField
      label={question.label}
      isLabelHidden
      value={typeof value === 'string' ? value : null}
      maximumDate={question.allowFutureDate ? undefined : getDateKey()}
      onChange={onChange}
      onClear={question.required ? undefined : () => onChange(null)}
    />
  );
}

function SingleAnswerField({ question, value, onChange }: AnswerFieldProps) {
  return (
    <View role="radiogroup" aria-label={question.label}>
      {question.options.map((option) => (
        <ChoiceRow
          key={option}
          role="radio"
          label={option}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

function MultiAnswerField({ question, value, onChange }: AnswerFieldProps) {
  const { options, exclusiveOptions } = question;
  const choices = Array.isArray(value) ? value : [];

  function toggleOption(option: string): string[] {
    if (choices.includes(option)) return choices.filter((choice) => choice !== option);
    if (exclusiveOptions.includes(option)) return [option];
    return options.filter(
      (other) => other === option || (choices.includes(other) && !exclusiveOptions.includes(other)),
    );
  }

  return (
    <View role="group" aria-label={question.label}>
      {options.map((option) => (
        <ChoiceRow
          key={option}
          label={option}
          checked={choices.includes(option)}
          onPress={() => {
            const nextChoices = toggleOption(option);
            onChange(nextChoices.length > 0 ? nextChoices : null);
          }}
        />
      ))}
    </View>
  );
}

function YesNoAnswerField({ question, value, onChange }: AnswerFieldProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={question.label}
      isLabelHidden
      fill
      options={[
        { value: 'true', label: t('intake.question.yes') },
        { value: 'false', label: t('intake.question.no') },
      ]}
      value={String(value)}
      onChange={(choice) => onChange(choice === 'true')}
    />
  );
}
