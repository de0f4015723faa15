import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Schemas } from '../../shared/api/types';
import {
  createEmptyLine,
  MAX_DESCRIPTION_LENGTH,
  MAX_LINE_COUNT,
  type InvoiceFormValues,
} from './invoiceForm';

interface InvoiceLineFieldsProps {
  control: Control<InvoiceFormValues, unknown, Schemas['InvoiceDraft']>;
}

export function InvoiceLineFields({ control }: InvoiceLineFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const symbol = t(`billing.editor.symbols.${useWatch({ control, name: 'currency' })}`);

  function renderLine({ id, isDiscount }: (typeof fields)[number], index: number) {
    const position = index + 1;
    const getLabelProps = (field: string) => ({
      label: field,
      'aria-label': t('billing.editor.fieldOfLine', { field, position }),
    });
    return (
      <Card key={id}>
        <Row justify="space-between">
          <Text role="heading" variant="heading">
            {t(`billing.editor.${isDiscount ? 'discount' : 'item'}`, { position })}
          </Text>
          {fields.length > 1 && (
            <IconButton
              icon="trash-can-outline"
              label={t('billing.editor.removeLine', { position })}
              onPress={() => remove(index)}
            />
          )}
        </Row>
        <FormTextField
          control={control}
          name={`lines.${index}.description`}
          {...getLabelProps(t('billing.editor.description'))}
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
        <FormTextField
          control={control}
          name={`lines.${index}.amount`}
          {...getLabelProps(t(`billing.editor.${isDiscount ? 'discountAmount' : 'amount'}`))}
          prefix={symbol}
          placeholder="0.00"
          keyboardType="decimal-pad"
        />
      </Card>
    );
  }

  return (
    <>
      {fields.map(renderLine)}
      {fields.length < MAX_LINE_COUNT && (
        <Row wrap>
          <Button
            variant="secondary"
            size="small"
            icon="plus"
            label={t('billing.editor.addItem')}
            onPress={() => append(createEmptyLine(false))}
          />
          <Button
            variant="secondary"
            size="small"
            icon="tag-outline"
            label={t('billing.editor.addDiscount')}
            onPress={() => append(createEmptyLine(true))}
          />
        </Row>
      )}
    </>
  );
}
