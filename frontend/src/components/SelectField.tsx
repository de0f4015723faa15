import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { normalizeSearchText } from '../shared/format/names';
import { BottomSheet } from './BottomSheet';
import { ChoiceRow } from './ChoiceRow';
import { EmptyState } from './EmptyState';
import type { FieldProps } from './Field';
import type { Option } from './option';
import { PickerField } from './PickerField';
import { SearchField } from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

interface SelectOption<Value extends string> extends Option<Value> {
  description?: string;
  /** Other names that the search matches. */
  keywords?: readonly string[];
}

interface OptionListProps<Value extends string> {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export interface SelectFieldProps<Value extends string> extends FieldProps, OptionListProps<Value> {
  placeholder?: string;
  disabled?: boolean;
}

/** A single choice made in a sheet, which has a search box when the list is long. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function selectValue(nextValue: Value) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        displayValue={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('common.fields.choose')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={fieldProps.label}
        scrollable={!isSearchable}
        onClose={() => setIsOpen(false)}
      >
        {isSearchable ? (
          <SearchableOptionList options={options} value={value} onChange={selectValue} />
        ) : (
          <View role="radiogroup" aria-label={fieldProps.label}>
            {options.map((option) => (
              <OptionRow key={option.value} option={option} value={value} onChange={selectValue} />
            ))}
          </View>
        )}
      </BottomSheet>
    </>
  );
}

function OptionRow<Value extends string>({
  option,
  value,
  onChange,
}: Omit<OptionListProps<Value>, 'options'> & { option: SelectOption<Value> }) {
  return (
    <ChoiceRow
      role="radio"
      label={option.label}
      description={option.description}
      checked={option.value === value}
      onPress={() => onChange(option.value)}
    />
  );
}

/** Returns the options that match `searchText`, first those with a name that starts with it. */
function searchOptions<Value extends string>(
  options: readonly SelectOption<Value>[],
  searchText: string,
): SelectOption<Value>[] {
  const searchTerm = normalizeSearchText(searchText);
  const filterByName = (isMatch: (name: string) => boolean) =>
    options.filter(({ label, keywords = [] }) =>
      [label, ...keywords].map(normalizeSearchText).some(isMatch),
    );
  const prefixMatches = filterByName((name) => name.startsWith(searchTerm));
  return [...new Set([...prefixMatches, ...filterByName((name) => name.includes(searchTerm))])];
}

function SearchableOptionList<Value extends string>({
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = searchOptions(options, searchText);

  return (
    <>
      <SearchField
        label={t('common.fields.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => <OptionRow option={item} value={value} onChange={onChange} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('common.fields.noMatchesTitle')}
            message={t('common.fields.noMatchesMessage')}
          />
        }
      />
    </>
  );
}
