export const records = {
  title: 'Records',
  segmentsLabel: 'Kind of record',
  segments: { documents: 'Documents', hormones: 'Hormones', cycles: 'Cycles' },
  add: { documents: 'Add a document', hormones: 'Add a result', cycles: 'Add a cycle' },
  errors: {},
} as const;
