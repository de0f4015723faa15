import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChipGroup, FormTextField } from '../../components/FormFields';
import { CATEGORIES, MAX_TITLE_LENGTH, type DocumentValues } from './documentForm';

export function DocumentFields({ control }: { control: Control<DocumentValues> }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('documents.form.title')}
        placeholder={t('documents.form.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        autoComplete="off"
        returnKeyType="done"
      />
      <FormChipGroup
        control={control}
        name="category"
        label={t('documents.form.category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`documents.categories.${value}`) }))}
      />
    </>
  );
}
