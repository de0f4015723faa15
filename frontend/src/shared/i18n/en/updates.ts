export const updates = {
  title: 'Updates',
  new: 'New',
  read: 'Read',
  unread: 'Unread',
  empty: {
    title: 'No updates yet',
    message: 'Results, confirmations and notes from your care team will appear here.',
    action: 'Message your care team',
    staffMessage: 'Your posts appear here, along with confirmations, results and invoices.',
  },
  open: {
    appointment: 'View appointment',
    cycle: 'View cycles',
    document: 'View document',
    hormone_result: 'View result',
    intake: 'View questionnaire',
    invoice: 'View invoice',
    thread: 'View messages',
    update: 'View updates',
  },
  compose: {
    title: 'Post an update',
    titleLabel: 'Title',
    titleRequired: 'Add a title.',
    bodyLabel: 'Update',
    bodyRequired: 'Write the update.',
    linkLabel: 'Link (optional)',
    linkUnavailable: 'We couldn’t load this patient’s records. You can still post without a link.',
    noLink: 'No link',
    notice:
      'The patient can read this at once. Their notification says only “You have a new update”.',
    submit: 'Post update',
    posted: 'Update posted',
  },
  targets: {
    hormone_result: '{{name}} result',
    video: 'Video appointment',
    in_person: 'In-person appointment',
    invoice: 'Invoice {{name}}',
  },
  withdraw: {
    action: 'Withdraw',
    title: 'Withdraw this update?',
    message:
      '“{{title}}” will be removed from the patient’s updates. They haven’t opened it, but may have seen its title.',
    readMessage:
      '“{{title}}” will be removed from the patient’s updates. They have already read it.',
    done: 'Update withdrawn',
  },
  errors: {
    invalid_link: 'The linked item is no longer available. Choose another, or no link.',
    not_author: 'Only the person who posted an update can withdraw it.',
  },
} as const;
