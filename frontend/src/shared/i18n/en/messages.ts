export const messages = {
  careTeam: {
    title: 'Your care team',
    members: '{{doctor}} and {{coordinator}}',
    pending: 'Your team is being arranged',
  },
  staffThread: {
    title: 'Messages',
    dateOfBirth: 'Born {{date}}',
    openPatient: 'Open patient record',
    awaitingReply: 'Waiting for a reply',
    noReplyNeeded: 'No reply needed',
    resolved: 'Marked as no reply needed',
  },
  empty: {
    patientTitle: 'Write to your care team',
    patientMessage: 'Only your doctor and your coordinator can read what you send here.',
    patientFootnote: 'Not monitored for emergencies. For urgent help, tap SOS.',
    replyTime: 'They usually reply {{replyTime}}.',
    staffTitle: 'No messages yet',
    staffMessage: 'The patient and their care team can read what you write here.',
  },
  offline: 'You’re offline. Messages will be sent when you’re back online.',
  notMonitored: 'Not monitored for emergencies',
  retryOlder: 'Couldn’t load earlier messages. Try again',
  scrollToLatest: 'Go to the latest message',
  composer: {
    label: 'Write a message',
    send: 'Send',
    tooLong: 'Too long to send. Shorten it, or send it in two parts.',
    notSaved:
      'This message couldn’t be saved on your phone. Keep Anara open until it has been sent.',
  },
  attachment: {
    open: 'Open attachment {{title}}',
    pdf: 'PDF',
    image: 'Image',
    removed: 'Attachment removed',
  },
  unsent: {
    sending: 'Sending',
    failed: 'Failed – retry',
    discard: 'Delete unsent message',
    discardTitle: 'Delete this unsent message?',
    discardMessage: 'It will be removed from this phone and will not be sent.',
  },
  receipts: {
    sentLabel: 'Sent at {{time}}, not read yet. Show details',
    readLabel: 'Sent at {{time}}, read. Show details',
    title: 'Message details',
    sent: 'Sent {{dateTime}}',
    read: 'Read {{dateTime}}',
    unread: 'Not read yet',
    recipient: 'Recipient',
    formerMember: 'Former care team member',
  },
  errors: {
    invalid_attachment:
      'The attached file is no longer available. Delete this message and attach it again.',
  },
} as const;
