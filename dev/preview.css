/* On a phone, a multiline TextInput grows with its text and no input has a focus ring. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}

/* `setFontScale` sets the attribute and the variables. */
[data-scaled] {
  font-size: calc(var(--font-size) * var(--font-scale)) !important;
  line-height: calc(var(--line-height) * var(--font-scale)) !important;
}
