export const inbox = {
  title: 'Inbox',
  searchLabel: 'Search your patients',
  filters: {
    label: 'Show',
    all: 'All patients',
    needsReply: 'Needs reply',
    needsReplyCount: 'Needs reply · {{count}}',
  },
  sections: { unread: 'Unread', other: 'Everyone else' },
  row: {
    noMessages: 'No messages yet',
    attachment: 'Attached: {{title}}',
    removedAttachment: 'Attachment removed',
    fromYou: 'You: {{text}}',
    fromColleague: '{{name}}: {{text}}',
    unread_one: '1 unread message',
    unread_other: '{{count}} unread messages',
    needsReply: 'Needs reply',
    discharged: 'Discharged',
  },
  empty: {
    title: 'No patients yet',
    message: 'Patients appear here as soon as they are assigned to you.',
  },
  noMatches: {
    title: 'No patients found',
    message: 'Only patients assigned to you appear here. Check the spelling, or try fewer letters.',
  },
  noneNeedReply: {
    title: 'Nobody is waiting',
    message: 'A conversation appears here when the patient wrote last.',
  },
  showAll: 'Show all patients',
  invite: {
    title: 'Invite a patient',
    introduction:
      'We email them an invitation. When they register with this address, you and the doctor you choose become their care team.',
    nameLabel: 'Full name',
    nameRequired: 'Enter their name.',
    emailLabel: 'Email address',
    emailHint: 'If this address already has an account, nothing changes and no email is sent.',
    doctorRequired: 'Choose their doctor.',
    submit: 'Send invitation',
    saved: 'Done. They appear in your Inbox once they register.',
  },
  errors: {},
} as const;
