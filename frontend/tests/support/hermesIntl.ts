// Node has these classes and Hermes does not, so code that needs one must fail in the tests too.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
