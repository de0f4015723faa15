import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../shared/adapters';
import {
  openPatientLink,
  openStaffLink,
  parseNotificationLink,
  parseUrlLink,
  type IncomingLink,
} from '../shared/links';
import { useIsAppActive } from '../shared/stores/activity';
import { useSessionStore } from '../shared/stores/session';

/** The latest valid link from a URL or a notification, including one that launched the app. */
function useIncomingLink(): IncomingLink | undefined {
  const { links, notifications } = useAdapters();
  const [link, setLink] = useState<IncomingLink>();

  useEffect(() => {
    const receiveLink = (nextLink: IncomingLink | undefined) => nextLink && setLink(nextLink);
    const receiveUrl = (url: string | null) => receiveLink(parseUrlLink(url));
    const receiveNotification = (data: unknown) => receiveLink(parseNotificationLink(data));

    void links.getInitialUrl().then(receiveUrl);
    void notifications.consumeInitialResponse().then(receiveNotification);
    const subscriptions = [
      links.subscribeToUrls(receiveUrl),
      notifications.subscribeToResponses(receiveNotification),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [links, notifications]);

  return link;
}

/**
 * Opens each incoming link once, waiting until a user is signed in and the app is unlocked. Mount
 * it inside the NavigationContainer, once navigation is ready.
 */
export function DeepLinkHandler() {
  const link = useIncomingLink();
  const session = useSessionStore((state) => state.session);
  const isAppActive = useIsAppActive();
  const handledLinkRef = useRef<IncomingLink>(undefined);

  useEffect(() => {
    if (!link || link === handledLinkRef.current || !session || !isAppActive) return;
    handledLinkRef.current = link;
    if (link.recipientId !== undefined && link.recipientId !== session.userId) return;
    if (session.role === 'patient') openPatientLink(link);
    else openStaffLink(link);
  }, [link, session, isAppActive]);

  return null;
}
