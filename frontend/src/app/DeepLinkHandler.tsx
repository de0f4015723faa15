/** Mounted inside the NavigationContainer, signed in or not, once navigation is ready. */
export function DeepLinkHandler() {
  return null;
}
