/* On a phone, a multiline TextInput grows with its text and no input has a focus ring. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}
