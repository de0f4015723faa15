import { useState } from 'react';
import { TextField, type TextFieldProps } from '../../components/TextField';
import type { AnswerValue, Question } from '../../shared/hooks/intake';
import { MAX_ANSWER_LENGTH, parseTypedAnswer } from './schemas';
import { useAutosave } from './useAutosave';

interface TypedAnswerFieldProps {
  question: Question;
  value: AnswerValue;
  onChange: (value: AnswerValue) => void;
}

function getInputProps(question: Question): Partial<TextFieldProps> {
  if (question.type === 'number') {
    // The number pads have no minus sign.
    if ((question.min ?? 0) < 0) return { keyboardType: 'numbers-and-punctuation' };
    return { keyboardType: question.wholeNumber ? 'number-pad' : 'decimal-pad' };
  }
  if (question.textFormat === 'phone') return { keyboardType: 'phone-pad', autoComplete: 'tel' };
  return { multiline: question.textFormat === 'paragraph' };
}

/** The input of a text or number question. Invalid text clears the answer and stays in view. */
export function TypedAnswerField({ question, value, onChange }: TypedAnswerFieldProps) {
  // Null while the field shows `value`, which another device can change.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const { scheduleSave, flushSave } = useAutosave();
  const text = typedText ?? String(value ?? '');

  function changeText(nextText: string) {
    setTypedText(nextText);
    setError(undefined);
    scheduleSave(() => {
      const answer = parseTypedAnswer(question, nextText);
      setError(answer.error);
      onChange(answer.value);
    });
  }

  function finishEditing() {
    flushSave();
    if (!parseTypedAnswer(question, text).error) setTypedText(null);
  }

  return (
    <TextField
      label={question.label}
      isLabelHidden
      value={text}
      error={error}
      maxLength={MAX_ANSWER_LENGTH}
      hasCounter={text.length > MAX_ANSWER_LENGTH / 2}
      onChangeText={changeText}
      onBlur={finishEditing}
      {...getInputProps(question)}
    />
  );
}
