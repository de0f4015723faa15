/** Mounted once for each signed-in patient, beside the navigator. */
export function DeletionOffer() {
  return null;
}
