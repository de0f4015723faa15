export const notifications = {
  title: 'Notifications',
  turnOn: 'Turn on',
  prompt: {
    patientTitle: 'Know when your care team writes',
    staffTitle: 'Know when a patient writes',
    message: 'Notifications never show a name, a result or what a message says.',
    dismiss: 'Not now',
  },
  permission: {
    onTitle: 'Notifications are on for this phone',
    offTitle: 'Notifications are off on this phone',
    offMessage: 'You’ll still find everything in the app.',
    blockedMessage:
      'You’ll still find everything in the app. To be notified, allow them in your phone’s settings.',
    request: 'Turn on notifications',
    openSettings: 'Open phone settings',
  },
  categoriesTitle: 'Tell me about',
  categories: {
    messages: 'Messages',
    appointments: 'Appointments',
    updates: 'Updates',
    billing: 'Billing',
  },
  patientDescriptions: {
    messages: 'From your care team',
    appointments: 'Changes and reminders, also by email',
    updates: 'Results and notes from your care team',
    billing: 'New and cancelled invoices',
  },
  staffDescriptions: { messages: 'From your patients', appointments: 'Bookings to confirm' },
  footnote: 'These choices apply to all your devices.',
  offlineFootnote: 'You need a connection to change these.',
  errors: {},
} as const;
